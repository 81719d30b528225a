import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeviceServices } from '../../services/device/context';
import type { Position } from '../../services/device/location';

/** `data` is null once the user has denied permission. */
export type PositionRequest = UseMutationResult<Position | null, Error, void>;

export function usePositionRequest(accuracy: 'coarse' | 'precise'): PositionRequest {
    const { getPosition } = useDeviceServices();
    return useMutation({ mutationFn: () => getPosition(accuracy) });
}
