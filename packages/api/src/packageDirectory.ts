import path from 'node:path';

/** packages/api. This file and the bundled dist/server.js are both one level below it. */
export const PACKAGE_DIRECTORY = path.resolve(__dirname, '..');
