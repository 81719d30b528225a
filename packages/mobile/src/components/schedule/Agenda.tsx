import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { EVENT_TYPES, type EventType } from '@homestand/shared/format/eventTitle';
import { groupAgenda, isBeforeToday } from '@homestand/shared/schedule/agenda';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useGames } from '../../state/game/useGames';
import { useOwnAttendees } from '../../state/schedule/useRsvps';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { ChipGroup, type Option } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { EventRow } from './EventRow';
import { EventStatusPill } from './EventStatusPill';
import { RsvpPill } from './RsvpPill';

type TeamEvent = Schemas['TeamEvent'];

const TYPE_FILTER_LABELS = { game: 'Games', practice: 'Practices', scrimmage: 'Scrimmages', other: 'Other' };

/** Offers the types that `events` have, and `selectedType` even after its last event is gone. */
function listFilterOptions(events: TeamEvent[], selectedType: EventType | null): Option<EventType | null>[] {
    const types = EVENT_TYPES.filter((type) => type === selectedType || events.some((event) => event.type === type));
    return [{ value: null, label: 'All' }, ...types.map((value) => ({ value, label: TYPE_FILTER_LABELS[value] }))];
}

/** The current season opens on today, with earlier events one tap away. Any other season shows everything. */
export function Agenda({ seasonId, events }: { seasonId: string; events: TeamEvent[] }): ReactNode {
    const { timeZone, seasonId: currentSeasonId } = useTeam();
    const isStaff = useIsStaff();
    const nowMs = useNow();
    const games = useGames(seasonId).data;
    const listOwnAttendees = useOwnAttendees(seasonId);
    const [type, setType] = useState<EventType | null>(null);
    const [isShowingEarlier, setIsShowingEarlier] = useState(false);
    const isCurrentSeason = seasonId === currentSeasonId;

    const { sections, earlierCount } = useMemo(() => {
        const matches = events.filter((event) => type === null || event.type === type);
        const current = matches.filter(
            (event) => !isCurrentSeason || event.status === 'live' || !isBeforeToday(event, nowMs, timeZone)
        );
        return {
            sections: groupAgenda(isShowingEarlier ? matches : current, nowMs, timeZone),
            earlierCount: matches.length - current.length,
        };
    }, [events, type, isCurrentSeason, isShowingEarlier, nowMs, timeZone]);

    function renderPill(event: TeamEvent): ReactNode {
        const game = games?.find(({ gameId }) => gameId === event.id);
        if (game || event.status !== 'scheduled') return <EventStatusPill event={event} game={game} />;
        if (Date.parse(event.end) < nowMs) return null;
        // Staff are not prompted to answer for themselves.
        const attendees = listOwnAttendees(event.id).filter(({ player, answer }) => !isStaff || player || answer);
        return <RsvpPill answers={attendees.map(({ answer }) => answer)} />;
    }

    const hasFloatingButton = isStaff && isCurrentSeason;
    return (
        <>
            <CardList
                sections={sections}
                hasFloatingButton={hasFloatingButton}
                ListHeaderComponent={
                    <View style={[styles.header, earlierCount === 0 && styles.spaced]}>
                        <ChipGroup
                            label="Event type"
                            options={listFilterOptions(events, type)}
                            value={type}
                            isScrollable
                            onChange={setType}
                        />
                        {earlierCount > 0 && (
                            <Button
                                variant="text"
                                icon={isShowingEarlier ? 'calendar-today' : 'history'}
                                label={isShowingEarlier ? 'Back to today' : `Show ${formatCount(earlierCount, 'earlier event')}`}
                                onPress={() => setIsShowingEarlier(!isShowingEarlier)}
                            />
                        )}
                    </View>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="calendar-blank-outline"
                        title={isCurrentSeason ? 'Nothing coming up' : 'Nothing that season'}
                        message={type ? 'Pick All to see the rest of the schedule.' : 'New games and practices will show up here.'}
                    />
                }
                renderRow={(event) => <EventRow event={event} status={renderPill(event)} />}
            />
            {hasFloatingButton && (
                <FloatingButton label="New event" onPress={() => router.push(`/event/new?type=${type ?? 'game'}`)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: -spacing.sm },
    spaced: { marginBottom: spacing.md },
});
