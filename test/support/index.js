export { getAdminAuth, getAdminDatabase } from '../../dev/stack/adminClient.js';
export { closeClients, createAnonymousClient } from '../../dev/stack/userClients.js';
export * from './assertCallableError.js';
export * from './fields.js';
export * from './users.js';
