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
import { TeamName } from './TeamName';

const MAXIMUM_FONT_SCALE = 1.2;

const DARK_SURFACE_COLORS = {
    text: palette.chalk,
    muted: palette.mutedOnNavy,
    accent: palette.amber,
    empty: palette.navySecondary,
    emptyBorder: palette.navySecondary,
    ball: palette.ballLight,
    strike: palette.strikeLight,
    out: palette.outLight,
};
type ScoreboardColors = Record<keyof typeof DARK_SURFACE_COLORS, string>;

const LIGHT_SURFACE_COLORS: ScoreboardColors = {
    text: lightColors.text,
    muted: lightColors.muted,
    accent: lightColors.warningText,
    empty: lightColors.card,
    emptyBorder: lightColors.muted,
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
    const emptyLightStyle = { backgroundColor: colors.empty, borderColor: colors.emptyBorder };
    const isOccupied = (base: number): boolean => summary.runners.some((runner) => runner.base === base);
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
                        fill={isOccupied(base) ? palette.amber : 'none'}
                        stroke={isOccupied(base) ? colors.accent : colors.muted}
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
                            <View
                                key={index}
                                style={[
                                    styles.light,
                                    index < count ? { backgroundColor: color, borderColor: color } : emptyLightStyle,
                                ]}
                            />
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
                            <TeamName
                                name={summary.teamNames[side]}
                                color={side === summary.ourSide ? colors.text : colors.muted}
                            />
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
    scoreboard: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    teams: { flex: 1 },
    team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    teamName: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    uppercase: { textTransform: 'uppercase' },
    battingDot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palette.amber },
    runs: { fontSize: 34, lineHeight: 34 },
    inning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    countLabel: { width: 11 },
    light: { width: 11, height: 11, borderWidth: 1, borderRadius: radius.round },
    status: { minWidth: 96, alignItems: 'flex-end' },
});
