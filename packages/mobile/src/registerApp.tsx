import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { DeviceServicesContext } from './services/device/context';
import type { DeviceServices } from './services/device/types';

const routeContext = require.context('../app');

/** Starts the app on `services`. Each entry point supplies its own. */
export function registerApp(services: DeviceServices): void {
    registerRootComponent(() => (
        <DeviceServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </DeviceServicesContext>
    ));
}
