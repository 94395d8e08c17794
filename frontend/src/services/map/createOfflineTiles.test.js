import { listTiles } from '@barazda/core';
import { Image } from 'react-native';
import storedFiles from '../../../../test/fixtures/stored/offlineTilesVersion1.json';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { createOfflineTiles } from './createOfflineTiles';

const [, MANIFEST_PATH, TILE_PATH] = Object.keys(storedFiles);
const FIELD_BOUNDS = [20.2, 47.0998, 20.2001, 47.0999];

test('version 1 tiles are shown, also with another key, for the ground that they cover', async () => {
  const { files, startSession } = createFakeDevice();
  for (const [path, value] of Object.entries(storedFiles)) files.set(path, JSON.stringify(value));
  const session = startSession();
  session.services.fileStore.getUri = async (path) => (files.has(path) ? `file:///${path}` : null);
  jest.spyOn(Image, 'getSize').mockImplementation((uri, onSize) => onSize(256, 256));
  const offlineTiles = createOfflineTiles(session);
  const area = storedFiles[MANIFEST_PATH].value;
  const [tile] = listTiles(FIELD_BOUNDS, area.maxZoom);

  const urlTemplate = area.urlTemplate.replace('first', 'second');
  expect(await offlineTiles.findTileUri(urlTemplate, tile)).toBe(`file:///${TILE_PATH}`);
  expect(offlineTiles.getAreas()).toEqual([area]);
  expect(await offlineTiles.findTileUri(urlTemplate, { ...tile, x: tile.x + 1 })).toBeNull();
});
