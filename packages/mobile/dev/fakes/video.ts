import type { VideoServices } from '../../src/services/device/video';

export const fakeVideoServices: VideoServices = {};
