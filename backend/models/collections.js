import { RECORD_TYPES } from '@barazda/core';
import { getDatabase } from './database.js';

/** Collection references by name, for example `collections.fields().doc(fieldId)`. */
export const collections = Object.fromEntries(
  Object.keys(RECORD_TYPES).map((name) => [name, () => getDatabase().collection(name)]),
);
