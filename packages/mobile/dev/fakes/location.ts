import type { LocationServices } from '../../src/services/device/location';

export const fakeLocationServices: LocationServices = {};
