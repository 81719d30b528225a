import { isGameType } from '@homestand/shared/format/eventTitle';
import type { PlayEntry } from '@homestand/shared/schemas/playEvent';
import { getPresetRules } from '@homestand/shared/scoring/rulePresets';
import type { ReactNode } from 'react';
import { useLineup } from '../../../state/lineups/useLineup';
import { usePlayers } from '../../../state/roster/usePlayers';
import { useTeamRules } from '../../../state/rules/useTeamRules';
import { useEvent } from '../../../state/schedule/useEvents';
import { useTeam } from '../../../state/teams/TeamContext';
import { EmptyState } from '../../common/EmptyState';
import { LoadingState, Skeleton, SkeletonRows } from '../../common/LoadingState';
import { QueryBoundary } from '../../common/QueryBoundary';
import { Screen } from '../../common/Screen';
import { GameSetupForm } from './GameSetupForm';

/** The lineup and the rules have defaults, so a game can start offline even if they were never fetched. */
export function GameSetup({ gameId, onRecord }: { gameId: string; onRecord: (entry: PlayEntry) => void }): ReactNode {
    const { ageGroup } = useTeam();
    const eventQuery = useEvent(gameId);
    const playersQuery = usePlayers();
    const lineupQuery = useLineup(gameId);
    const rulesQuery = useTeamRules();
    const event = eventQuery.data;
    const isScorable = event && isGameType(event.type) && event.status !== 'cancelled';
    const isLoading = (!lineupQuery.data && !lineupQuery.error) || !(rulesQuery.data || rulesQuery.isFetched);

    if (isScorable && playersQuery.data && !isLoading) {
        return (
            <GameSetupForm
                event={event}
                roster={playersQuery.data.filter(({ archived }) => !archived)}
                lineup={lineupQuery.data}
                teamRules={rulesQuery.data ?? getPresetRules(ageGroup)}
                onRecord={onRecord}
            />
        );
    }
    const skeleton = (
        <>
            <Skeleton height={44} />
            <SkeletonRows rowCount={3} />
            <SkeletonRows />
        </>
    );
    return (
        <Screen title="Start game" hasBackButton>
            <QueryBoundary query={eventQuery} skeleton={skeleton}>
                {() =>
                    isScorable ? (
                        <QueryBoundary query={playersQuery} skeleton={skeleton}>
                            {() => <LoadingState>{skeleton}</LoadingState>}
                        </QueryBoundary>
                    ) : (
                        <EmptyState
                            icon="calendar-remove"
                            title="Nothing to score"
                            message="Only a game or scrimmage that isn’t cancelled can be scored."
                        />
                    )
                }
            </QueryBoundary>
        </Screen>
    );
}
