import type { DeviceServices } from '../device/types';
import { nativeCoreServices } from './core';
import { nativeFileServices } from './file';
import { nativeLocationServices } from './location';
import { nativeMediaServices } from './media';
import { nativeNotificationServices } from './notification';
import { nativeVideoServices } from './video';

export const nativeServices: DeviceServices = {
    ...nativeCoreServices,
    ...nativeFileServices,
    ...nativeLocationServices,
    ...nativeMediaServices,
    ...nativeNotificationServices,
    ...nativeVideoServices,
};
