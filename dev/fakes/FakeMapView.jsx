import MapView from '@barazda/frontend/src/components/map/MapView';
import { createMutex } from '@barazda/frontend/src/utils/createMutex';
import { renderFarmlandTile } from './renderFarmlandTile';

const runExclusive = createMutex();

// Safari has no requestIdleCallback.
const scheduleWhenIdle = (callback) =>
  globalThis.requestIdleCallback?.(callback, { timeout: 300 }) ?? setTimeout(callback);

const farmlandTileSource = {
  attribution: 'Simulated imagery',
  minZoom: 11,
  maxZoom: 18,
  // One tile per idle period, so that input and the field's data come first.
  loadTile: (tile) =>
    runExclusive(async () => {
      await new Promise(scheduleWhenIdle);
      return renderFarmlandTile(tile);
    }),
};

/** The production map over generated farmland. Imagery that is set in Settings takes precedence. */
export default function FakeMapView(props) {
  return <MapView defaultTileSource={farmlandTileSource} {...props} />;
}

// The 3D view reads this through useMapTiles.
FakeMapView.defaultTileSource = farmlandTileSource;
