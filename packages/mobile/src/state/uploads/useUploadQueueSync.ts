import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { useSession } from '../session/SessionProvider';
import { invalidateTeam } from '../teams/teamQuery';
import { pauseUploadsWhileScoring, startUploadSender } from './uploadSender';
import { uploadActions, type QueuedUpload } from './uploadsSlice';
import { loadUploads } from './uploadStorage';
import { useUploadQueue } from './useUploadQueue';

/** Loads the signed-in user's queue and sends it. A start of the app or a returning network ends any backoff. */
export function useUploadQueueSync(): void {
    const { token, user } = useSession();
    const { apiUrl } = useDeviceServices();
    const queryClient = useQueryClient();
    const queue = useUploadQueue();
    const { store } = queue;
    const userId = user.id;

    useEffect(() => {
        let isCurrent = true;
        void loadUploads(userId).then((uploads) => {
            if (!isCurrent) return;
            store.dispatch(uploadActions.loadQueue({ userId, uploads }));
            store.dispatch(uploadActions.skipBackoff());
        });
        const stopPausing = pauseUploadsWhileScoring(store);
        const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && store.dispatch(uploadActions.skipBackoff()));
        return () => {
            isCurrent = false;
            stopPausing();
            unsubscribe();
            store.dispatch(uploadActions.resetQueue());
        };
    }, [store, userId]);

    useEffect(() => {
        const onCompleted = ({ teamId }: QueuedUpload): void => void invalidateTeam(queryClient, teamId);
        return startUploadSender({ ...queue, apiUrl, token, onCompleted });
    }, [queue, apiUrl, token, queryClient]);
}
