export type VideoServices = Record<never, never>;
