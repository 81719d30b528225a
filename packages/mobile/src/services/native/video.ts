import type { VideoServices } from '../device/video';

export const nativeVideoServices: VideoServices = {};
