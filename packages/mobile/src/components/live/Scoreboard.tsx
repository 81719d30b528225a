import { describeScoreboard } from '@homestand/shared/scoring/describeScoreboard';
import { getBattingSide } from '@homestand/shared/scoring/gameQueries';
import { END_REASON_LABELS } from '@homestand/shared/scoring/labels';
import { SIDES } from '@homestand/shared/scoring/playTypes';
import type { ScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { lightColors, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const MAXIMUM_FONT_SCALE = 1.2;

const DARK_SURFACE_COLORS = {
    text: palette.chalk,
    muted: palette.mutedOnNavy,
    accent: palette.amber,
    empty: palette.navySecondary,
    ball: palette.ballLight,
    strike: palette.strikeLight,
    out: palette.outLight,
};
type ScoreboardColors = Record<keyof typeof DARK_SURFACE_COLORS, string>;

const LIGHT_SURFACE_COLORS: ScoreboardColors = {
    text: lightColors.text,
    muted: lightColors.muted,
    accent: lightColors.warningText,
    empty: lightColors.border,
    ball: palette.ball,
    strike: palette.strike,
    out: palette.navy,
};

const BASE_CENTERS = [
    { base: 1, x: 37, y: 26 },
    { base: 2, x: 24, y: 12 },
    { base: 3, x: 11, y: 26 },
];

interface ScoreboardProps {
    summary: ScoreboardSummary;
    /** The scoreboard has no background of its own and expects a navy one by default. */
    isOnLightSurface?: boolean;
}

function Situation({ summary, colors }: { summary: ScoreboardSummary; colors: ScoreboardColors }): ReactNode {
    const countRows = [
        { label: 'B', count: summary.balls, length: 3, color: colors.ball },
        { label: 'S', count: summary.strikes, length: 2, color: colors.strike },
        { label: 'O', count: summary.outs, length: 2, color: colors.out },
    ];
    return (
        <>
            <View style={styles.inning}>
                <Icon name={summary.half === 'top' ? 'triangle' : 'triangle-down'} size={11} color={colors.accent} />
                <Text variant="title" color={colors.accent} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                    {summary.inning}
                </Text>
            </View>
            <Svg width={48} height={38}>
                {BASE_CENTERS.map(({ base, x, y }) => (
                    <Path
                        key={base}
                        d={`M${x} ${y - 10} l10 10 l-10 10 l-10 -10 Z`}
                        fill={summary.runners.some((runner) => runner.base === base) ? palette.amber : 'none'}
                        stroke={summary.runners.some((runner) => runner.base === base) ? colors.accent : colors.muted}
                    />
                ))}
            </Svg>
            <View>
                {countRows.map(({ label, count, length, color }) => (
                    <View key={label} style={styles.countRow}>
                        <Text variant="badge" color={colors.muted} maxFontSizeMultiplier={1} style={styles.countLabel}>
                            {label}
                        </Text>
                        {Array.from({ length }, (_, index) => (
                            <View key={index} style={[styles.light, { backgroundColor: index < count ? color : colors.empty }]} />
                        ))}
                    </View>
                ))}
            </View>
        </>
    );
}

function FinalStatus({ summary: { endReason }, colors }: { summary: ScoreboardSummary; colors: ScoreboardColors }): ReactNode {
    return (
        <View style={styles.status}>
            <Text variant="title" color={colors.accent} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.uppercase}>
                Final
            </Text>
            {endReason && endReason !== 'innings' && endReason !== 'finalScore' && (
                <Text variant="caption" color={colors.muted} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                    {END_REASON_LABELS[endReason]}
                </Text>
            )}
        </View>
    );
}

/** Screen readers get the whole situation as one label. */
export function Scoreboard({ summary, isOnLightSurface }: ScoreboardProps): ReactNode {
    const colors = isOnLightSurface ? LIGHT_SURFACE_COLORS : DARK_SURFACE_COLORS;
    const isFinal = summary.status === 'final';
    return (
        <View accessible role="img" aria-label={describeScoreboard(summary)} style={styles.scoreboard}>
            <View style={styles.teams}>
                {SIDES.map((side) => (
                    <View key={side} style={styles.team}>
                        <View style={styles.teamName}>
                            <Text
                                variant="heading"
                                color={side === summary.ourSide ? colors.text : colors.muted}
                                numberOfLines={1}
                                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                                style={styles.uppercase}
                            >
                                {summary.teamNames[side]}
                            </Text>
                            {!isFinal && side === getBattingSide(summary) && <View style={styles.battingDot} />}
                        </View>
                        <Text variant="title" color={colors.text} maxFontSizeMultiplier={1} style={styles.runs}>
                            {summary.runs[side]}
                        </Text>
                    </View>
                ))}
            </View>
            {isFinal ? <FinalStatus summary={summary} colors={colors} /> : <Situation summary={summary} colors={colors} />}
        </View>
    );
}

const styles = StyleSheet.create({
    scoreboard: { flexDirection: 'row', alignItems: 'center', gap: 18 },
    teams: { flex: 1 },
    team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    teamName: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    uppercase: { flexShrink: 1, textTransform: 'uppercase' },
    battingDot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palette.amber },
    runs: { fontSize: 34, lineHeight: 34 },
    inning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    countLabel: { width: 11 },
    light: { width: 11, height: 11, borderRadius: radius.round },
    status: { minWidth: 96, alignItems: 'flex-end' },
});
