import type { ReactNode } from 'react';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { AccountRows } from './AccountRows';

/** Opened from the team picker, because a user without a team has no More tab. */
export function AccountScreen(): ReactNode {
    return (
        <Screen title="Account" hasBackButton>
            <ScrollContent isRefreshable={false}>
                <AccountRows />
            </ScrollContent>
        </Screen>
    );
}
