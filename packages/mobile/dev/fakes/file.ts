import type { FileServices } from '../../src/services/device/file';

export const fakeFileServices: FileServices = {};
