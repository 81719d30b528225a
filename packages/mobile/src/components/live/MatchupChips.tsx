import type { PitchCountStatus } from '@homestand/shared/pitching/pitchCountStatus';
import { formatBatterLine } from '@homestand/shared/scoring/labels';
import type { GameState } from '@homestand/shared/scoring/gameState';
import type { ScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatPlayerLabel } from './playerLabels';

const MAXIMUM_FONT_SCALE = 1.2;

interface MatchupChipsProps {
    state: GameState;
    summary: ScoreboardSummary;
    /** Null if the pitcher has no limit. */
    pitchCountStatus: PitchCountStatus | null;
    onPressBatter: () => void;
    onPressPitcher: () => void;
}

interface MatchupChipProps extends PropsWithChildren {
    caption: string;
    name: string;
    accessibilityLabel: string;
    isAtLimit?: boolean;
    onPress: () => void;
}

function MatchupChip({ caption, name, accessibilityLabel, isAtLimit, onPress, children }: MatchupChipProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Touchable
            aria-label={accessibilityLabel}
            style={[styles.chip, { backgroundColor: colors.card, borderColor: isAtLimit ? colors.dangerText : colors.border }]}
            onPress={onPress}
        >
            <Text
                variant="caption"
                color={isAtLimit ? colors.dangerText : colors.muted}
                numberOfLines={1}
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                style={styles.caption}
            >
                {caption}
            </Text>
            <View style={styles.nameRow}>
                <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.name}>
                    {name}
                </Text>
                <Icon name="chevron-down" size={16} />
            </View>
            {children}
        </Touchable>
    );
}

export function MatchupChips({
    state,
    summary: { batter, pitcher },
    pitchCountStatus,
    onPressBatter,
    onPressPitcher,
}: MatchupChipsProps): ReactNode {
    if (!batter) return null;
    const pitchCount = pitcher
        ? (pitchCountStatus?.label ?? String(pitcher.pitchCount))
        : `${state.plateAppearance.pitchCount} of ${state.rules.coachPitchCap}`;
    const pitcherName = pitcher ? formatPlayerLabel(pitcher) : 'Coach';
    return (
        <View style={styles.row}>
            <MatchupChip
                caption={`At bat · ${formatBatterLine(batter)}`}
                name={formatPlayerLabel(batter)}
                accessibilityLabel={`At bat: ${formatPlayerLabel(batter)}, ${formatBatterLine(batter)}`}
                onPress={onPressBatter}
            />
            <MatchupChip
                caption={`Pitches · ${pitchCount}`}
                name={pitcherName}
                accessibilityLabel={`Pitching: ${pitcherName}, pitch count ${pitchCount}`}
                isAtLimit={pitchCountStatus?.isAtLimit}
                onPress={onPressPitcher}
            >
            </MatchupChip>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    chip: { flex: 1, justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: radius.button, minHeight: 52 },
    caption: { paddingHorizontal: spacing.md, fontSize: 13, lineHeight: 17 },
    nameRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.sm },
    name: { flex: 1 },
    usage: { position: 'absolute', left: 0, bottom: 0, height: 4, backgroundColor: palette.amber },
});
