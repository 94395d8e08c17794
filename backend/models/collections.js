import { getDatabase } from './database.js';

const defineCollection = (name) => () => getDatabase().collection(name);

/** Collection references by name, for example `collections.fields().doc(fieldId)`. */
export const collections = {
  events: defineCollection('events'),
  fields: defineCollection('fields'),
  gridCells: defineCollection('gridCells'),
  imports: defineCollection('imports'),
  markers: defineCollection('markers'),
  memberships: defineCollection('memberships'),
  photos: defineCollection('photos'),
  readings: defineCollection('readings'),
  users: defineCollection('users'),
  weatherCache: defineCollection('weatherCache'),
};
