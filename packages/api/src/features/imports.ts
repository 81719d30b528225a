import { exportRoutes } from '../routes/exports/export.routes';
import { importRoutes } from '../routes/imports/import.routes';
import type { Feature } from './types';

export const importsFeature: Feature = { routes: [...importRoutes, ...exportRoutes] };
