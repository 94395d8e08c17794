import CellReadingsSection from '../Analysis/CellReadingsSection';
import ReadingsLayerSummary from '../Analysis/ReadingsLayerSummary';
import { SOURCE_ICONS } from '../Records/eventPresentation';
import CellWeatherSection from '../Weather/CellWeatherSection';
import WeatherLayerSummary from '../Weather/WeatherLayerSummary';

const createReadingsView = (kind) => ({
  icon: SOURCE_ICONS[kind],
  Summary: ReadingsLayerSummary,
  CellSection: CellReadingsSection,
  emptyRoute: ['Uploads', { kind }],
});

/**
 * One row per source of `LAYER_PROVIDERS`. Only `icon` is required. `Summary` goes above the legend
 * and `CellSection` into Cell detail, once the layer has loaded. `emptyRoute` is where to add data.
 */
export const LAYER_VIEWS = {
  weather: {
    icon: SOURCE_ICONS.weather,
    Summary: WeatherLayerSummary,
    CellSection: CellWeatherSection,
  },
  sensor: createReadingsView('sensor'),
  machine: createReadingsView('machine'),
  entries: { icon: 'document-text-outline', emptyRoute: ['EntryEditor'] },
};
