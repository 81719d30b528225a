import type { Schemas } from '@homestand/shared/api/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useSession } from '../../state/session/SessionProvider';
import { useDeleteAccount } from '../../state/session/useDeleteAccount';
import { useUnsentItems } from '../../state/session/useUnsentItems';
import { useOpenTeam, useTeams } from '../../state/teams/useTeams';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SwitchRow } from '../common/SwitchRow';

const OWNER_MESSAGE = 'You own a team. Make someone else its owner, or delete it, before you delete your account.';

function OwnedTeams({ teams }: { teams: Schemas['Team'][] }): ReactNode {
    const selectedTeamId = useSession().teamId;
    const openTeam = useOpenTeam();

    function openTeamScreen(team: Schemas['Team'], path: string): void {
        if (team.id === selectedTeamId) router.push(path);
        else void openTeam(team, path);
    }

    return (
        <ScrollContent>
            <Notice message={OWNER_MESSAGE} />
            {teams.map((team) => (
                <RowCard key={team.id}>
                    <ListRow
                        icon="key-outline"
                        title={`Transfer ${team.name}`}
                        subtitle="Pick a member, then “Make team owner”"
                        onPress={() => openTeamScreen(team, '/members')}
                    />
                    <ListRow
                        icon="delete-outline"
                        title={`Delete ${team.name}`}
                        isDestructive
                        onPress={() => openTeamScreen(team, '/settings/delete-team')}
                    />
                </RowCard>
            ))}
        </ScrollContent>
    );
}

function DeletionOptions(): ReactNode {
    const [shouldDeleteUploads, setShouldDeleteUploads] = useState(false);
    const unsentItems = useUnsentItems();
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast({ TEAM_OWNER: OWNER_MESSAGE });
    const { mutateAsync: deleteAccount, isPending } = useDeleteAccount();

    async function confirmDeletion(): Promise<void> {
        const message = shouldDeleteUploads
            ? 'Your account and every photo and video you shared are deleted for good.'
            : 'Your account is deleted for good. The photos and videos you shared stay with your teams.';
        if (!(await confirm({ title: 'Delete your account?', message, confirmLabel: 'Delete for good', isDestructive: true })))
            return;
        await deleteAccount({ uploads: shouldDeleteUploads ? 'delete' : 'keep' }).then(
            () => showToast('Your account is deleted.'),
            showError
        );
    }

    return (
        <ScrollContent>
            <RowCard>
                <ListRow
                    icon="account-off-outline"
                    title="You leave all your teams"
                    subtitle="Games you scored stay with the team"
                />
                <ListRow icon="cellphone-off" title="You’re signed out everywhere" subtitle="Reminders and your watch links stop" />
                <ListRow icon="alert-outline" title="This can’t be undone" subtitle="You’d have to sign up again" />
            </RowCard>
            {unsentItems ? (
                <Notice message={`This phone hasn’t sent ${unsentItems}. That is lost if you delete your account now.`} />
            ) : null}
            <RowCard>
                <SwitchRow
                    title="Also delete my photos and videos"
                    subtitle="Otherwise they stay with your teams"
                    value={shouldDeleteUploads}
                    onChange={setShouldDeleteUploads}
                />
            </RowCard>
            <Button variant="danger" label="Delete my account" isLoading={isPending} onPress={confirmDeletion} />
        </ScrollContent>
    );
}

export function DeleteAccountScreen(): ReactNode {
    const { user } = useSession();
    return (
        <Screen title="Delete account" subtitle={user.displayName} hasBackButton>
            <QueryBoundary query={useTeams()} skeleton={<SkeletonRows rowCount={3} />}>
                {(teams) => {
                    const ownedTeams = teams.filter(({ ownerId }) => ownerId === user.id);
                    return ownedTeams.length > 0 ? <OwnedTeams teams={ownedTeams} /> : <DeletionOptions />;
                }}
            </QueryBoundary>
        </Screen>
    );
}
