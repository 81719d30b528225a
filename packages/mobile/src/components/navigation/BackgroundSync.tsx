import { usePlayQueueSync } from '../../state/game/usePlayQueueSync';
import { useLineupSync } from '../../state/lineups/useLineupSync';
import { useNotificationDelivery } from '../../state/notifications/useNotificationDelivery';
import { useMembershipCleanup } from '../../state/session/useMembershipCleanup';
import { useUploadQueueSync } from '../../state/uploads/useUploadQueueSync';

/** Runs the queues of all the user's teams, whichever screen is open. It renders nothing, so their state changes cost no render. */
export function BackgroundSync(): null {
    usePlayQueueSync();
    useLineupSync();
    useUploadQueueSync();
    useNotificationDelivery();
    useMembershipCleanup();
    return null;
}
