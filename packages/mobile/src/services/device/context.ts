import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { DeviceServices } from './types';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
    return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
