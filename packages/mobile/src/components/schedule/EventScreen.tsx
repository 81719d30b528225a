import { hasErrorCode } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { formatDate, formatInstant } from '@homestand/shared/format/dateTime';
import { EVENT_TYPE_NAMES, formatEventTitle, isGameType } from '@homestand/shared/format/eventTitle';
import { isUpcomingEvent } from '@homestand/shared/schedule/agenda';
import { formatArrival, formatTimeRange } from '@homestand/shared/schedule/eventText';
import { spacing } from '@homestand/shared/theme/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useGames } from '../../state/game/useGames';
import { useEvent } from '../../state/schedule/useEvents';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Card, RowCard } from '../common/Card';
import { DateBadge } from '../common/DateBadge';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { AttendanceSection } from './AttendanceSection';
import { CancellationControls } from './CancellationControls';
import { EventStatusPill } from './EventStatusPill';
import { GameLinks } from './GameLinks';
import { LocationCard } from './LocationCard';
import { RsvpQuestions } from './RsvpQuestions';

type TeamEvent = Schemas['TeamEvent'];

const HOME_AWAY_NAMES = { home: 'Home', away: 'Away' };

/** Returns "Game · Home · Spring Classic". The opponent is added when a title hides it. */
function formatEventKind(event: TeamEvent): string {
    const parts = [
        event.type !== 'other' && EVENT_TYPE_NAMES[event.type],
        event.title && event.opponent && formatEventTitle({ ...event, title: '' }),
        event.homeAway && HOME_AWAY_NAMES[event.homeAway],
        event.competitionName,
        event.seriesId && 'Weekly',
    ];
    return parts.filter(Boolean).join(' · ');
}

function EventDetails({ event }: { event: TeamEvent }): ReactNode {
    const { timeZone } = useTeam();
    const isStaff = useIsStaff();
    const game = useGames(event.seasonId).data?.find(({ gameId }) => gameId === event.id);
    const isCancelled = event.status === 'cancelled';
    const isUpcoming = isUpcomingEvent(event, useNow());
    const kind = formatEventKind(event);
    return (
        <ScrollContent>
            {isCancelled && (
                <Notice
                    tone="danger"
                    icon="calendar-remove"
                    message={event.cancellationReason ? `Cancelled: ${event.cancellationReason}` : 'This event is cancelled.'}
                />
            )}
            <RowCard>
                <ListRow
                    leading={<DateBadge instant={event.start} timeZone={timeZone} caption="month" />}
                    title={`${formatInstant(event.start, timeZone, { weekday: 'long' })}, ${formatTimeRange(event, timeZone)}`}
                    subtitle={[formatArrival(event, timeZone), kind].filter(Boolean).join('\n')}
                    status={!isCancelled && <EventStatusPill event={event} game={game} />}
                />
                {isUpcoming && (
                    <View style={styles.questions}>
                        <RsvpQuestions event={event} />
                    </View>
                )}
            </RowCard>
            {isGameType(event.type) && <GameLinks event={event} game={game} />}
            {event.location && <LocationCard location={event.location} />}
            {event.notes !== '' && (
                <>
                    <SectionHeader title="Notes" />
                    <Card>
                        <Text selectable>{event.notes}</Text>
                    </Card>
                </>
            )}
            {isStaff && !isCancelled && <AttendanceSection eventId={event.id} canRemind={isUpcoming} />}
            {isStaff && <CancellationControls event={event} hasPlays={Boolean(game)} />}
        </ScrollContent>
    );
}

export function EventScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const team = useTeam();
    const isStaff = useIsStaff();
    const eventQuery = useEvent(id);
    const event = hasErrorCode(eventQuery.error, 'NOT_FOUND') ? undefined : eventQuery.data;
    return (
        <Screen
            title={event ? formatEventTitle(event) : 'Event'}
            subtitle={event && `${formatDate(event.start, team.timeZone)} · ${team.name}`}
            hasBackButton
            headerRight={
                isStaff &&
                event && <HeaderButton icon="pencil" label="Edit event" onPress={() => router.push(`/event/${id}/edit`)} />
            }
        >
            <QueryBoundary
                query={eventQuery}
                skeleton={
                    <>
                        <SkeletonRows rowCount={2} />
                        <Skeleton height={240} />
                    </>
                }
            >
                {(loadedEvent) => <EventDetails event={loadedEvent} />}
            </QueryBoundary>
        </Screen>
    );
}

const styles = StyleSheet.create({
    questions: { paddingVertical: spacing.sm },
});
