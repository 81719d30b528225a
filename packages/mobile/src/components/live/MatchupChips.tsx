import type { PitchCountStatus } from '@homestand/shared/pitching/pitchCountStatus';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { formatBatterLine } from '@homestand/shared/scoring/labels';
import type { ScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatPlayerLabel } from './playerLabels';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface MatchupChipsProps {
    state: GameState;
    summary: ScoreboardSummary;
    /** Null if the pitcher has no limit. */
    pitchCountStatus: PitchCountStatus | null;
    onPressBatter: () => void;
    onPressPitcher: () => void;
}

interface MatchupChipProps {
    caption: string;
    figure: string;
    name: string;
    accessibilityLabel: string;
    status?: PitchCountStatus | null;
    onPress: () => void;
}

function MatchupChip({ caption, figure, name, accessibilityLabel, status, onPress }: MatchupChipProps): ReactNode {
    const { colors } = useAppTheme();
    const limitColor = status?.isAtLimit ? colors.dangerText : undefined;
    const usedPercent = Math.min(1, status?.usedFraction ?? 0) * 100;
    return (
        <Touchable
            aria-label={accessibilityLabel}
            style={[styles.chip, { backgroundColor: colors.card, borderColor: limitColor ?? colors.border }]}
            onPress={onPress}
        >
            <View style={styles.line}>
                <Text variant="caption" isMuted {...SINGLE_LINE} style={styles.fill}>
                    {caption}
                </Text>
                <Text color={limitColor} {...SINGLE_LINE} style={styles.figure}>
                    {figure}
                </Text>
            </View>
            <View style={styles.line}>
                <Text variant="label" {...SINGLE_LINE} style={styles.fill}>
                    {name}
                </Text>
                <Icon name="chevron-down" size={16} />
            </View>
            {status && (
                <View style={[styles.track, { backgroundColor: colors.border }]}>
                    <View style={[styles.fill, { width: `${usedPercent}%`, backgroundColor: limitColor ?? palette.amber }]} />
                </View>
            )}
        </Touchable>
    );
}

export function MatchupChips({ state, summary, pitchCountStatus, onPressBatter, onPressPitcher }: MatchupChipsProps): ReactNode {
    const { batter, pitcher } = summary;
    if (!batter) return null;
    const pitchCount = pitcher
        ? (pitchCountStatus?.label ?? String(pitcher.pitchCount))
        : `${state.plateAppearance.pitchCount} of ${state.rules.coachPitchCap}`;
    const pitcherName = pitcher ? formatPlayerLabel(pitcher) : 'Coach';
    return (
        <View style={styles.row}>
            <MatchupChip
                caption="At bat"
                figure={formatBatterLine(batter)}
                name={formatPlayerLabel(batter)}
                accessibilityLabel={`At bat: ${formatPlayerLabel(batter)}, ${formatBatterLine(batter)}`}
                onPress={onPressBatter}
            />
            <MatchupChip
                caption="Pitching"
                figure={pitchCount}
                name={pitcherName}
                accessibilityLabel={`Pitching: ${pitcherName}, pitch count ${pitchCount}`}
                status={pitchCountStatus}
                onPress={onPressPitcher}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    chip: {
        flex: 1,
        minHeight: 54,
        justifyContent: 'center',
        paddingBottom: spacing.xs,
        borderWidth: 1,
        borderRadius: radius.button,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
    fill: { flex: 1 },
    figure: { fontFamily: fonts.display, fontSize: 18, lineHeight: 21 },
    track: {
        position: 'absolute',
        left: spacing.md,
        right: spacing.md,
        bottom: 3,
        height: 3,
        overflow: 'hidden',
        borderRadius: radius.round,
    },
});
