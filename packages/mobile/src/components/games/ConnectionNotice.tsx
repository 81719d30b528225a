import type { ReactNode } from 'react';
import { useRealtime } from '../../state/realtime/RealtimeProvider';
import { Notice } from '../common/Notice';

/** Tells a viewer that the live score has stopped updating. */
export function ConnectionNotice(): ReactNode {
    const { status, retry } = useRealtime();
    if (status === 'reconnecting') return <Notice icon="wifi-sync" message="Reconnecting" />;
    if (status !== 'ended') return null;
    return (
        <Notice
            tone="neutral"
            icon="wifi-off"
            message="Stream ended. We lost the connection."
            action={{ label: 'Try again', onPress: retry }}
        />
    );
}
