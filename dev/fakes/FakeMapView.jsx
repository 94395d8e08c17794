import MapView from '@barazda/frontend/src/components/map/MapView';
import { createMutex } from '@barazda/frontend/src/utils/createMutex';
import { renderFarmlandTile } from './renderFarmlandTile';

const runExclusive = createMutex();

const farmlandTileSource = {
  attribution: 'Simulated imagery',
  minZoom: 11,
  maxZoom: 18,
  // One tile per task, so that input is handled between tiles.
  loadTile: (tile) =>
    runExclusive(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      return renderFarmlandTile(tile);
    }),
};

/** The production map over generated farmland. Imagery that is set in Settings takes precedence. */
export default function FakeMapView(props) {
  return <MapView defaultTileSource={farmlandTileSource} {...props} />;
}

// The 3D view reads this through useMapTiles.
FakeMapView.defaultTileSource = farmlandTileSource;
