import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../state/session/SessionProvider';
import { useSignOut } from '../../state/session/useSignOut';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Avatar } from '../members/Avatar';
import { formatContact } from '../members/formatContact';

export function AccountRows(): ReactNode {
    const { user } = useSession();
    const signOut = useSignOut();
    return (
        <RowCard>
            <ListRow
                leading={<Avatar displayName={user.displayName} />}
                title={user.displayName}
                subtitle={formatContact(user)}
                onPress={() => router.push('/account/name')}
            />
            <ListRow icon="logout" title="Sign out" trailing={null} onPress={signOut} />
            <ListRow
                icon="account-remove-outline"
                title="Delete account"
                isDestructive
                onPress={() => router.push('/account/delete')}
            />
        </RowCard>
    );
}
