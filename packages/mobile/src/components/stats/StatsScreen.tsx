import type { Schemas } from '@homestand/shared/api/types';
import { groupBy } from '@homestand/shared/stats/groupBy';
import { STAT_CATEGORIES, type StatCategory } from '@homestand/shared/stats/statCategories';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useSeasonStats } from '../../state/stats/useStats';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { ChipGroup, type Option } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { PlayersTable } from './PlayersTable';
import { ALL_SEASONS, SeasonFilter } from './SeasonFilter';
import { StatsSkeleton } from './StatsSkeleton';
import { TeamOverview } from './TeamOverview';

const VIEWS = [
    { value: 'team', label: 'Team' },
    { value: 'players', label: 'Players' },
] as const;

/** Lists the competitions that have a final game. Across seasons, each is named with its season. */
function listCompetitionOptions(games: Schemas['CountedGame'][], includesSeasonName: boolean): Option<string | undefined>[] {
    return [...groupBy(games, ({ competitionId }) => competitionId)].flatMap(([value, [{ competitionName, seasonName }]]) =>
        value ? { value, label: [competitionName, includesSeasonName && seasonName].filter(Boolean).join(' · ') } : []
    );
}

function EmptyStats({ isCurrentSeason }: { isCurrentSeason: boolean }): ReactNode {
    const isStaff = useIsStaff();
    if (!isCurrentSeason)
        return <EmptyState title="No finished games" message="Pick another season at the top to see its stats." />;
    return (
        <EmptyState
            title="No stats yet"
            message="The record and every player’s numbers appear after the season’s first finished game."
        >
            <Button label={isStaff ? 'Score a game' : 'See games'} onPress={() => router.navigate('/games')} />
        </EmptyState>
    );
}

export function StatsScreen(): ReactNode {
    const team = useTeam();
    const { season: requestedSeason = team.seasonId } = useLocalSearchParams<{ season?: string }>();
    // The parameter can outlast a change of team.
    const isUnknownSeason = useSeasons().data?.every(({ id }) => id !== requestedSeason) && requestedSeason !== ALL_SEASONS;
    const season = isUnknownSeason ? team.seasonId : requestedSeason;
    const [view, setView] = useState<(typeof VIEWS)[number]['value']>('team');
    const [category, setCategory] = useState<StatCategory>('batting');
    const [selectedCompetitionId, setSelectedCompetitionId] = useState<string>();

    const seasonId = season === ALL_SEASONS ? undefined : season;
    const seasonQuery = useSeasonStats({ seasonId });
    const competitionOptions = listCompetitionOptions(seasonQuery.data?.games ?? [], !seasonId);
    const competitionId = competitionOptions.find(({ value }) => value === selectedCompetitionId)?.value;
    const filteredQuery = useSeasonStats({ seasonId, competitionId });
    const openPlayer = (playerId: string): void => router.push(`/player/${playerId}?season=${season}`);

    function renderView(stats: Schemas['TeamStats']): ReactNode {
        if (view === 'team')
            return <TeamOverview stats={stats} isOneCompetition={competitionId !== undefined} onOpenPlayer={openPlayer} />;
        return (
            <>
                <SegmentedControl options={STAT_CATEGORIES} value={category} onChange={setCategory} />
                <PlayersTable stats={stats} category={category} onOpenPlayer={openPlayer} />
            </>
        );
    }

    function renderSeason({ games }: Schemas['TeamStats']): ReactNode {
        if (games.length === 0) return <EmptyStats isCurrentSeason={!seasonId || seasonId === team.seasonId} />;
        return (
            <>
                <SegmentedControl options={VIEWS} value={view} onChange={setView} />
                {competitionOptions.length > 0 && (
                    <ChipGroup
                        isScrollable
                        label="Competition"
                        options={[{ value: undefined, label: 'All games' }, ...competitionOptions]}
                        value={competitionId}
                        onChange={setSelectedCompetitionId}
                    />
                )}
                <QueryBoundary query={filteredQuery} skeleton={<StatsSkeleton isNested />}>
                    {renderView}
                </QueryBoundary>
            </>
        );
    }

    // Clearing the parameter lets the screen follow the current season when a new one starts.
    const selectSeason = (value: string): void => router.setParams({ season: value === team.seasonId ? undefined : value });
    return (
        <Screen title="Stats" subtitle={team.name} headerRight={<SeasonFilter value={season} onChange={selectSeason} />}>
            <QueryBoundary query={seasonQuery} skeleton={<StatsSkeleton />}>
                {(stats) => <ScrollContent>{renderSeason(stats)}</ScrollContent>}
            </QueryBoundary>
        </Screen>
    );
}
