import type { LocationServices } from '../device/location';

export const nativeLocationServices: LocationServices = {};
