import type { DeviceServices } from '../../src/services/device/types';
import { fakeCoreServices } from './core';
import { fakeFileServices } from './file';
import { fakeLocationServices } from './location';
import { fakeMediaServices } from './media';
import { fakeNotificationServices } from './notification';
import { fakeVideoServices } from './video';

export const fakeServices: DeviceServices = {
    ...fakeCoreServices,
    ...fakeFileServices,
    ...fakeLocationServices,
    ...fakeMediaServices,
    ...fakeNotificationServices,
    ...fakeVideoServices,
};
