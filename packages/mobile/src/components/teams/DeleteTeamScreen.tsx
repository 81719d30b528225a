import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDeleteTeam } from '../../state/members/useMembers';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';

export function DeleteTeamScreen(): ReactNode {
    const { name, role } = useTeam();
    const { mutateAsync: deleteTeam } = useDeleteTeam();
    const isTeamName = (text: string): boolean => text.trim().toLowerCase() === name.toLowerCase();
    const schema = z.object({ typedName: z.string().refine(isTeamName, `Type ${name} to confirm.`) });
    if (role !== 'coach') return <StaffOnlyScreen title="Delete team" />;
    return (
        <Form initialValues={{ typedName: '' }} schema={schema} onSubmit={() => deleteTeam()}>
            <Screen
                title="Delete team"
                subtitle={name}
                hasBackButton
                footer={<SubmitButton variant="danger" label="Delete team for everyone" />}
            >
                <ScrollContent isRefreshable={false}>
                    <Notice message="This can’t be undone." />
                    <Text>
                        The roster, schedule, games, stats, photos and videos of every season are deleted for all members. Watch
                        links and calendar subscriptions stop working.
                    </Text>
                    <FormTextField name="typedName" label="Type the team’s name to confirm" autoCorrect={false} />
                </ScrollContent>
            </Screen>
        </Form>
    );
}
