import type { ReactNode } from 'react';
import { usePitchingHistory } from '../../state/pitching/pitchingQueries';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Skeleton, SkeletonForm } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { PitchRulesForm } from './PitchRulesForm';
import { PitchRulesSummary } from './PitchRulesSummary';

function PitchRulesSkeleton(): ReactNode {
    return (
        <>
            <Skeleton height={58} />
            <Skeleton height={290} />
            <Skeleton height={200} />
        </>
    );
}

export function PitchLimitsScreen(): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const historyQuery = usePitchingHistory();
    if (isStaff && historyQuery.data) return <PitchRulesForm rules={historyQuery.data.rules} />;
    return (
        <Screen title="Pitch limits" subtitle={team.name} hasBackButton>
            <QueryBoundary query={historyQuery} skeleton={isStaff ? <SkeletonForm fieldCount={6} /> : <PitchRulesSkeleton />}>
                {({ rules }) => <PitchRulesSummary rules={rules} />}
            </QueryBoundary>
        </Screen>
    );
}
