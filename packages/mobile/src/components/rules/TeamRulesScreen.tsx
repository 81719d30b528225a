import { gameRulesSchema, type GameRules } from '@homestand/shared/schemas/gameRules';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useToast } from '../../hooks/useToast';
import { useSaveTeamRules, useTeamRules } from '../../state/rules/useTeamRules';
import { useIsStaff } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { describeRules, describeRunRule } from './describeRules';
import { RulesEditor } from './RulesEditor';

const HEADER = { title: 'Game rules', subtitle: 'For games that haven’t started' };

function RulesFields(): ReactNode {
    const { values, setValues } = useFormikContext<GameRules>();
    return <RulesEditor rules={values} onChange={setValues} />;
}

function RulesSummary({ rules }: { rules: GameRules }): ReactNode {
    const runRules = rules.runRules.map(describeRunRule).join(', ');
    return (
        <ScrollContent>
            <RowCard>
                <ListRow title="Format" subtitle={describeRules(rules)} />
                <ListRow title="Run rule" subtitle={runRules || 'None'} />
                <ListRow title="Tied games" subtitle={rules.allowsExtraInnings ? 'Extra innings' : 'The tie stands'} />
                <ListRow
                    title="Dropped third strike"
                    subtitle={rules.allowsDroppedThirdStrike ? 'The batter may run' : 'The batter is out'}
                />
                <ListRow title="Fielders" subtitle={String(rules.fielderCount)} />
            </RowCard>
            <Notice tone="neutral" message="Only coaches can change the rules." />
        </ScrollContent>
    );
}

export function TeamRulesScreen(): ReactNode {
    const isStaff = useIsStaff();
    const rulesQuery = useTeamRules();
    const saveRules = useSaveTeamRules();
    const showToast = useToast();

    async function submitRules(rules: GameRules): Promise<void> {
        await saveRules.mutateAsync(rules);
        showToast('Game rules saved.');
        navigateBack();
    }

    if (isStaff && rulesQuery.data) {
        return (
            <Form initialValues={rulesQuery.data} schema={gameRulesSchema} onSubmit={submitRules}>
                <FormScreen {...HEADER} submitLabel="Save rules">
                    <RulesFields />
                </FormScreen>
            </Form>
        );
    }
    return (
        <Screen {...HEADER} hasBackButton>
            <QueryBoundary
                query={rulesQuery}
                skeleton={
                    isStaff ? (
                        <>
                            <Skeleton height={120} />
                            <SkeletonRows />
                        </>
                    ) : undefined
                }
            >
                {(rules) => <RulesSummary rules={rules} />}
            </QueryBoundary>
        </Screen>
    );
}
