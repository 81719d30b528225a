import type { MediaServices } from '../device/media';

export const nativeMediaServices: MediaServices = {};
