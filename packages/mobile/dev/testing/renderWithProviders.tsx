import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { InterfaceProviders } from '../../src/components/navigation/InterfaceProviders';
import { DeviceServicesContext } from '../../src/services/device/context';
import type { DeviceServices } from '../../src/services/device/types';

/** Renders `element` with the theme, toasts, dialogs and only the device services that the test supplies. */
export function renderWithProviders(element: ReactElement, services: Partial<DeviceServices> = {}): RenderResult {
    return render(element, {
        wrapper: ({ children }) => (
            <DeviceServicesContext value={services as DeviceServices}>
                <InterfaceProviders>{children}</InterfaceProviders>
            </DeviceServicesContext>
        ),
    });
}
