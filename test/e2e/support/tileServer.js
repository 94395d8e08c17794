import { once } from 'node:events';
import { createServer } from 'node:http';
import { PNG } from 'pngjs';
import { LOOPBACK_HOST } from '../../../dev/stack/config.js';

const GROUND_COLOR = [96, 128, 80];
export const LANDMARK_COLOR = [255, 0, 255];

const TILE_SIZE_PX = 256;
const LANDMARK_RADIUS_PX = 30;

/** The textbook formula, so that the test does not depend on the projection under test. */
function renderTile([z, tileX, tileY], [longitude, latitude]) {
  const worldPx = TILE_SIZE_PX * 2 ** z;
  const radians = (latitude * Math.PI) / 180;
  const landmarkX = ((longitude + 180) / 360) * worldPx - tileX * TILE_SIZE_PX;
  const landmarkY =
    ((1 - Math.log(Math.tan(radians) + 1 / Math.cos(radians)) / Math.PI) / 2) * worldPx -
    tileY * TILE_SIZE_PX;
  const png = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  png.data.fill(Buffer.from([...GROUND_COLOR, 255]));
  for (let index = 0; index < TILE_SIZE_PX ** 2; index += 1) {
    const offsetX = (index % TILE_SIZE_PX) + 0.5 - landmarkX;
    const offsetY = Math.floor(index / TILE_SIZE_PX) + 0.5 - landmarkY;
    if (offsetX ** 2 + offsetY ** 2 < LANDMARK_RADIUS_PX ** 2)
      png.data.set(LANDMARK_COLOR, index * 4);
  }
  return PNG.sync.write(png, { filterType: 1 });
}

/** Serves plain XYZ tiles with a disc at `landmark`. With another `status`, no body is an image. */
export async function startTileServer(landmark) {
  const tileServer = { status: 200 };
  const server = createServer((request, response) => {
    const tile = request.url.match(/\d+/g).map(Number);
    response.writeHead(tileServer.status, {
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
      'Content-Type': 'image/png',
    });
    response.end(tileServer.status === 200 ? renderTile(tile, landmark) : 'Not an image');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return Object.assign(tileServer, {
    urlTemplate: `http://${LOOPBACK_HOST}:${server.address().port}/{z}/{x}/{y}.png`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
