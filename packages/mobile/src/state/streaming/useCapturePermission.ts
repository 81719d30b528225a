import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../services/device/context';

type CapturePermission = 'checking' | 'undetermined' | 'granted' | 'denied';

/** Checks again whenever the app returns to the foreground, which is how a change in Settings arrives. */
export function useCapturePermission(): { permission: CapturePermission; requestPermission(): Promise<void> } {
    const { getCapturePermission, requestCapturePermission } = useDeviceServices();
    const [permission, setPermission] = useState<CapturePermission>('checking');

    useEffect(() => {
        async function checkPermission(): Promise<void> {
            if (await getCapturePermission()) setPermission('granted');
            else setPermission((current) => (current === 'checking' ? 'undetermined' : current));
        }
        void checkPermission();
        return focusManager.subscribe((isFocused) => isFocused && checkPermission());
    }, [getCapturePermission]);

    return { permission, requestPermission: async () => setPermission((await requestCapturePermission()) ? 'granted' : 'denied') };
}
