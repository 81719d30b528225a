import { useEffect } from 'react';
import { useDeviceServices } from '../../services/device/context';

export function useLandscapeLock(isLocked: boolean): void {
    const { setLandscapeLock } = useDeviceServices();
    useEffect(() => {
        if (!isLocked) return;
        void setLandscapeLock(true);
        return () => void setLandscapeLock(false);
    }, [isLocked, setLandscapeLock]);
}
