import type { Schemas } from '@homestand/shared/api/types';
import { formatEventTitle, isGameType } from '@homestand/shared/format/eventTitle';
import { formatArrival, formatTimeRange } from '@homestand/shared/schedule/eventText';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useRsvps } from '../../state/schedule/useRsvps';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useAppTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateBadge } from '../common/DateBadge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { ANSWER_GROUPS } from './answerGroups';
import { RsvpQuestions } from './RsvpQuestions';
import { useOpenDirections } from './useOpenDirections';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;
/** Staff are offered scoring from this long before the start. */
const SCORING_LEAD_TIME_MS = 3 * HOUR_MS;

/** The number of players for each answer. Renders nothing without players. */
function AttendanceSummary({ eventId }: { eventId: string }): ReactNode {
    const playerRsvps = useRsvps(eventId).data?.filter(({ playerId }) => playerId) ?? [];
    if (playerRsvps.length === 0) return null;
    return (
        <View style={styles.attendance}>
            {ANSWER_GROUPS.map(({ answer, label, tone }) => {
                const playerCount = playerRsvps.filter((rsvp) => rsvp.answer === answer).length;
                return playerCount > 0 && <Pill key={label} tone={tone} label={`${playerCount} ${label.toLowerCase()}`} />;
            })}
        </View>
    );
}

function GameButtons({ eventId, isImminent }: { eventId: string; isImminent: boolean }): ReactNode {
    return (
        <View style={styles.buttons}>
            <Button variant="outline" label="Lineup" style={styles.button} onPress={() => router.push(`/game/${eventId}/lineup`)} />
            {isImminent && (
                <Button
                    variant="accent"
                    label="Score this game"
                    style={styles.button}
                    onPress={() => router.push(`/game/${eventId}/score`)}
                />
            )}
        </View>
    );
}

export function NextEventCard({ event }: { event: Schemas['TeamEvent'] }): ReactNode {
    const { timeZone } = useTeam();
    const { colors } = useAppTheme();
    const openDirections = useOpenDirections();
    const isStaff = useIsStaff();
    const msUntilStart = Date.parse(event.start) - useNow();
    const { location } = event;
    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <View style={styles.fill}>
                    <ListRow
                        leading={
                            <DateBadge
                                instant={event.start}
                                timeZone={timeZone}
                                caption={msUntilStart < WEEK_MS ? 'weekday' : 'month'}
                            />
                        }
                        title={formatEventTitle(event)}
                        subtitle={[formatTimeRange(event, timeZone), formatArrival(event, timeZone), location?.name]
                            .filter(Boolean)
                            .join('\n')}
                        trailing={location ? null : undefined}
                        onPress={() => router.push(`/event/${event.id}`)}
                    />
                </View>
                {location && (
                    <IconButton icon="directions" label="Directions" color={colors.link} onPress={() => openDirections(location)} />
                )}
            </View>
            {isStaff && <AttendanceSummary eventId={event.id} />}
            <RsvpQuestions event={event} isChildrenOnly={isStaff} />
            {isStaff && isGameType(event.type) && (
                <GameButtons eventId={event.id} isImminent={msUntilStart < SCORING_LEAD_TIME_MS} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: spacing.xs, paddingBottom: spacing.sm, gap: 0 },
    summary: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    attendance: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm },
    button: { flexGrow: 1 },
});
