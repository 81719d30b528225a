import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGameLog } from '../../state/game/useGameLog';
import type { ScheduledGame } from '../../state/game/useGameSchedule';
import { useIsStaff } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Scoreboard } from '../live/Scoreboard';

export function LiveBanner({ event, game }: ScheduledGame): ReactNode {
    const isStaff = useIsStaff();
    const { log, viewerCount } = useGameLog(event.id);
    const summary = log.plays.length > 0 ? getScoreboardSummary(log.state) : game?.summary;
    if (!summary) return null;
    const hasOtherViewers = viewerCount > 1;
    const isSuspended = summary.status === 'suspended';
    return (
        <LinearGradient
            colors={[palette.scoreboard, palette.bannerEnd]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.banner}
        >
            <View style={styles.row}>
                {isSuspended ? <Pill tone="warning" label="Suspended" /> : <Pill tone="live" icon="circle" label="LIVE" />}
                <View style={styles.viewers}>
                    {hasOtherViewers && <Icon name="eye" size={16} color={palette.mutedOnNavy} />}
                    <Text
                        variant="caption"
                        color={palette.mutedOnNavy}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        style={styles.shrinking}
                    >
                        {hasOtherViewers ? `${viewerCount} watching` : formatEventTitle(event)}
                    </Text>
                </View>
            </View>
            <Scoreboard summary={summary} />
            <View style={styles.row}>
                <Button
                    variant={isStaff ? 'outline' : 'accent'}
                    icon="play"
                    label={isSuspended ? 'See game' : 'Watch live'}
                    style={styles.action}
                    onPress={() => router.push(`/game/${event.id}`)}
                />
                {isStaff && (
                    <Button
                        variant="accent"
                        label="Keep score"
                        style={styles.action}
                        onPress={() => router.push(`/game/${event.id}/score`)}
                    />
                )}
            </View>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    banner: { gap: spacing.md, padding: 14, borderRadius: radius.card },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    viewers: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
    shrinking: { flexShrink: 1 },
    action: { flexGrow: 1 },
});
