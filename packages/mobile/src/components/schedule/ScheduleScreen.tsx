import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEvents } from '../../state/schedule/useEvents';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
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
    const seasons = useSeasons().data ?? [];
    const [pickedSeasonId, setPickedSeasonId] = useState<string | null>(null);
    const [openSheet, setOpenSheet] = useState<'season' | 'calendar' | null>(null);
    const season = seasons.find(({ id }) => id === pickedSeasonId) ?? { id: team.seasonId, name: team.seasonName };
    const eventsQuery = useEvents(season.id);

    function pickSeason(seasonId: string): void {
        setPickedSeasonId(seasonId === team.seasonId ? null : seasonId);
        setOpenSheet(null);
    }

    return (
        <Screen
            title="Schedule"
            subtitle={`${team.name} · ${season.name}`}
            titleAction={seasons.length > 1 ? { label: 'Choose season', onPress: () => setOpenSheet('season') } : undefined}
            headerRight={
                <>
                    {isStaff && <HeaderButton icon="file-upload-outline" label="Import schedule" onPress={openImport} />}
                    <HeaderButton icon="calendar-sync" label="Add to your calendar" onPress={() => setOpenSheet('calendar')} />
                </>
            }
        >
            <QueryBoundary query={eventsQuery}>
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
            {openSheet === 'calendar' && <CalendarFeedSheet onClose={() => setOpenSheet(null)} />}
            {openSheet === 'season' && (
                <Sheet title="Season" onClose={() => setOpenSheet(null)}>
                    <ChipGroup
                        label="Season"
                        options={seasons.map(({ id, name }) => ({ value: id, label: name }))}
                        value={season.id}
                        onChange={pickSeason}
                    />
                </Sheet>
            )}
        </Screen>
    );
}
