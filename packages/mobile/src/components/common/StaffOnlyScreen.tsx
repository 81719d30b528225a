import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { navigateBack } from './ScreenHeader';

/** Replaces a form that the user's role cannot submit. A link or a change of role can lead a parent to one. */
export function StaffOnlyScreen({ title }: { title: string }): ReactNode {
    return (
        <Screen title={title} hasBackButton>
            <EmptyState icon="lock-outline" title="Coaches only" message="Ask a coach to do this for you.">
                <Button variant="outline" label="Go back" onPress={navigateBack} />
            </EmptyState>
        </Screen>
    );
}
