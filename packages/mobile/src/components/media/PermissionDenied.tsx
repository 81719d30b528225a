import { openSettings } from 'expo-linking';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';

interface PermissionDeniedProps extends PropsWithChildren {
    title: string;
    message: string;
    icon?: IconName;
}

/** Explains a denied permission and links to the phone's settings. The children are further buttons. */
export function PermissionDenied({ title, message, icon = 'camera-off-outline', children }: PermissionDeniedProps): ReactNode {
    return (
        <EmptyState title={title} message={message} icon={icon}>
            <Button label="Open settings" icon="cog-outline" onPress={() => openSettings()} />
            {children}
        </EmptyState>
    );
}
