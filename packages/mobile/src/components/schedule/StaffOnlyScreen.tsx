import type { ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function StaffOnlyScreen({ title }: { title: string }): ReactNode {
    return (
        <Screen title={title} hasBackButton>
            <EmptyState icon="calendar-lock" title="Coaches only" message="Ask a coach to change the schedule." />
        </Screen>
    );
}
