export type LocationServices = Record<never, never>;
