import type { MediaServices } from '../../src/services/device/media';

export const fakeMediaServices: MediaServices = {};
