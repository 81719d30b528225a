import type { Schemas } from '@homestand/shared/api/types';
import { formatDestination } from '@homestand/shared/schedule/location';
import { useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';

export function useOpenDirections(): (location: Schemas['Location']) => void {
    const { openDirections } = useDeviceServices();
    const showToast = useToast();
    return (location) =>
        void openDirections(formatDestination(location)).catch(() => showToast('No maps app opened on this phone.'));
}
