import type { components } from './schema.generated';

/** Request and response types, generated from the server's OpenAPI file: `Schemas['Player']`. */
export type Schemas = components['schemas'];
