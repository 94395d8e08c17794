// The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project.
export const PROJECT_ID = 'demo-barazda';
export const FUNCTIONS_REGION = 'europe-west1';
export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export function getWebsiteUrl(host, functionsPort) {
  return `http://${host}:${functionsPort}/${PROJECT_ID}/${FUNCTIONS_REGION}/website`;
}

/** Returns the address of `resource` in the Auth emulator's management API. */
export function getAuthEmulatorUrl(host, authPort, resource) {
  return `http://${host}:${authPort}/emulator/v1/projects/${PROJECT_ID}/${resource}`;
}
