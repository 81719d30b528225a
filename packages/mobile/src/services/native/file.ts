import type { FileServices } from '../device/file';

export const nativeFileServices: FileServices = {};
