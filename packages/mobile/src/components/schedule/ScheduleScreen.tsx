import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEvents } from '../../state/schedule/useEvents';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { useSeasonPicker } from '../seasons/useSeasonPicker';
import { Agenda } from './Agenda';
import { CalendarFeedSheet } from './CalendarFeedSheet';

const openImport = (): void => router.push('/import/schedule');

function EmptySchedule({ isCurrentSeason }: { isCurrentSeason: boolean }): ReactNode {
    const isStaff = useIsStaff();
    if (!isCurrentSeason)
        return <EmptyState title="Nothing that season" message="Tap Schedule at the top to pick another season." />;
    if (!isStaff)
        return <EmptyState title="Nothing scheduled yet" message="Games and practices show up here once a coach adds them." />;
    return (
        <EmptyState title="Plan your first event" message="Add a game or a weekly practice, or bring in your league’s schedule.">
            <Button label="New event" icon="plus" onPress={() => router.push('/event/new')} />
            <Button label="Import a schedule" variant="outline" onPress={openImport} />
        </EmptyState>
    );
}

export function ScheduleScreen(): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const { season, titleAction, seasonSheet } = useSeasonPicker();
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const eventsQuery = useEvents(season.id);
    return (
        <Screen
            title="Schedule"
            subtitle={`${team.name} · ${season.name}`}
            titleAction={titleAction}
            headerRight={
                <>
                    {isStaff && <HeaderButton icon="file-upload-outline" label="Import schedule" onPress={openImport} />}
                    <HeaderButton icon="calendar-sync" label="Add to your calendar" onPress={() => setIsCalendarOpen(true)} />
                </>
            }
        >
            <QueryBoundary
                query={eventsQuery}
                skeleton={
                    <>
                        <Skeleton height={38} />
                        <Skeleton width="25%" height={12} />
                        <SkeletonRows rowCount={3} />
                        <Skeleton width="25%" height={12} />
                        <SkeletonRows rowCount={3} />
                    </>
                }
            >
                {(events) =>
                    events.length > 0 ? (
                        <Agenda key={season.id} seasonId={season.id} events={events} />
                    ) : (
                        <ScrollContent>
                            <EmptySchedule isCurrentSeason={season.id === team.seasonId} />
                        </ScrollContent>
                    )
                }
            </QueryBoundary>
            {isCalendarOpen && <CalendarFeedSheet onClose={() => setIsCalendarOpen(false)} />}
            {seasonSheet}
        </Screen>
    );
}
