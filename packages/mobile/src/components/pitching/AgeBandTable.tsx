import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../common/Card';
import { Text } from '../common/Text';
import { formatAgeBand } from './pitchRulesValues';

const REST_DAY_COUNTS = [1, 2, 3, 4];
const MAXIMUM_FONT_SCALE = 1.2;

type AgeBand = Schemas['PitchRules']['ageBands'][number];

function describeAgeBand(ages: string, { dailyPitchLimit, restThresholds }: AgeBand): string {
    const restTexts = restThresholds.map((threshold, index) => `${formatCount(index + 1, 'day')} of rest from ${threshold + 1}`);
    return `Ages ${ages}: ${[`${dailyPitchLimit ?? 'unlimited'} pitches a day`, ...restTexts].join(', ')}`;
}

/** The read-only form of `AgeBandFields`. A rest column holds the fewest pitches that need that many days. */
export function AgeBandTable({ ageBands }: { ageBands: AgeBand[] }): ReactNode {
    return (
        <RowCard style={styles.table}>
            <View aria-hidden style={styles.row}>
                {['Ages', 'Daily\nmax', ...REST_DAY_COUNTS.map((dayCount) => `${formatCount(dayCount, 'day')}\nrest`)].map(
                    (title, index) => (
                        <Text
                            key={title}
                            variant="badge"
                            isMuted
                            maxFontSizeMultiplier={1.1}
                            style={index === 0 ? styles.ages : styles.value}
                        >
                            {title}
                        </Text>
                    )
                )}
            </View>
            {ageBands.map((band, index) => {
                const ages = formatAgeBand(ageBands, index);
                return (
                    <View key={band.maximumAge} accessible role="group" aria-label={describeAgeBand(ages, band)} style={styles.row}>
                        <Text variant="label" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.ages}>
                            {ages}
                        </Text>
                        <Text variant="heading" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.value}>
                            {band.dailyPitchLimit ?? '—'}
                        </Text>
                        {REST_DAY_COUNTS.map((dayCount) => {
                            const threshold = band.restThresholds[dayCount - 1];
                            return (
                                <Text
                                    key={dayCount}
                                    variant="caption"
                                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                                    style={styles.value}
                                >
                                    {threshold === undefined ? '—' : `${threshold + 1}+`}
                                </Text>
                            );
                        })}
                    </View>
                );
            })}
        </RowCard>
    );
}

const styles = StyleSheet.create({
    table: { paddingHorizontal: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
    ages: { flex: 1.2 },
    value: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
