import { useMemo } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { useAppStore } from '../store';
import type { UploadQueue } from './uploadQueue';

export function useUploadQueue(): UploadQueue {
    const store = useAppStore();
    const { uploadFiles } = useDeviceServices();
    return useMemo(() => ({ store, uploadFiles }), [store, uploadFiles]);
}
