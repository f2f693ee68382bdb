import type { components } from './schema.generated';

/** The server's models, such as `Schemas['ProductSummary']`. */
export type Schemas = components['schemas'];
