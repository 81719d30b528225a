import type { Schemas } from '@homestand/shared/api/types';
import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { canBroadcast } from '@homestand/shared/roster/roles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useShareWatchLink } from '../../state/watch/useShareWatchLink';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { GameVideo } from '../streaming/GameVideo';

/** A game that nobody has scored yet. It can already be on video. */
export function PregameView({ event }: { event: Schemas['TeamEvent'] }): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const shareWatchLink = useShareWatchLink(event.id);
    const isCancelled = event.status === 'cancelled';
    const canScore = isStaff && !isCancelled;
    const canStream = canBroadcast(team) && !isCancelled;
    const message = isStaff
        ? 'Score it pitch by pitch, or enter just the final score.'
        : 'The score shows up here from the first pitch.';
    return (
        <Screen
            title={formatEventTitle(event)}
            subtitle={formatDateTime(event.start, team.timeZone)}
            hasBackButton
            footer={
                canScore && (
                    <Button variant="accent" label="Score this game" onPress={() => router.push(`/game/${event.id}/score`)} />
                )
            }
        >
            <GameVideo gameId={event.id} />
            <ScrollContent>
                <RowCard>
                    <ListRow icon="format-list-numbered" title="Lineup" onPress={() => router.push(`/game/${event.id}/lineup`)} />
                    {canStream && (
                        <ListRow icon="video-outline" title="Go live" onPress={() => router.push(`/game/${event.id}/broadcast`)} />
                    )}
                    {canStream && <ListRow icon="link-variant" title="Share watch link" onPress={shareWatchLink} />}
                    <ListRow icon="calendar-outline" title="Event details" onPress={() => router.push(`/event/${event.id}`)} />
                </RowCard>
                {isCancelled ? (
                    <EmptyState icon="calendar-remove" title="Cancelled" message="This game is off." />
                ) : (
                    <EmptyState title="No score yet" message={message} />
                )}
            </ScrollContent>
        </Screen>
    );
}
