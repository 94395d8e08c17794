import path from 'node:path';

export async function loadWebsiteBundle() {
  const { buildWebsite } = await import('../../scripts/buildWebsite.js');
  const { port } = new URL(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`);
  const entryPoint = path.join(import.meta.dirname, '../website/index.js');
  return {
    ...(await buildWebsite(entryPoint, { AUTH_EMULATOR_PORT: port })),
    // Any host name, since a phone reaches the emulator at this computer's network address.
    authOrigins: [`http://*:${port}`],
  };
}
