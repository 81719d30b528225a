import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeviceServices } from '../../services/device/context';
import { clearStoredUploads } from '../uploads/uploadStorage';
import { useSession, useSessionControls } from './SessionProvider';
import { removeUserQueues } from './sessionStorage';

/** Deletes the account on the server, then its session and queues on the device. */
export function useDeleteAccount(): UseMutationResult<void, Error, { uploads: 'keep' | 'delete' }> {
    const { user } = useSession();
    const { uploadFiles } = useDeviceServices();
    const { api, clearSession } = useSessionControls();
    return useMutation({
        async mutationFn(query) {
            await api.DELETE('/me', { params: { query } });
            await clearSession();
            await clearStoredUploads(uploadFiles, user.id);
            await removeUserQueues(user.id);
        },
    });
}
