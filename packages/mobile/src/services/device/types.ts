import type { CoreServices } from './core';
import type { FileServices } from './file';
import type { LocationServices } from './location';
import type { MediaServices } from './media';
import type { NotificationServices } from './notification';
import type { VideoServices } from './video';

/** What has no browser implementation. The production entry passes the native services, the preview passes fakes. */
export type DeviceServices = CoreServices & FileServices & LocationServices & MediaServices & NotificationServices & VideoServices;
