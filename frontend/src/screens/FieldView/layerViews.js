import CellReadingsSection from '../Analysis/CellReadingsSection';
import MapLayerSummary from '../Analysis/MapLayerSummary';
import ReadingsLayerSummary from '../Analysis/ReadingsLayerSummary';
import PrescriptionLayerSummary from '../Prescriptions/PrescriptionLayerSummary';
import { SOURCE_ICONS } from '../Records/eventPresentation';
import MarginSummary from '../Results/MarginSummary';
import CellEstimateSection from '../Soil/CellEstimateSection';
import EstimateSummary from '../Soil/EstimateSummary';
import ReliefLayerSummary from '../Spatial/ReliefLayerSummary';
import CellWeatherSection from '../Weather/CellWeatherSection';
import WeatherLayerSummary from '../Weather/WeatherLayerSummary';
import ZoneLayerSummary from '../Zones/ZoneLayerSummary';
import CellValueSection from './CellValueSection';

/** One row per item of `LAYER_SOURCES`. `emptyRoute` is where to add data. */
export const SOURCE_VIEWS = {
  weather: { icon: SOURCE_ICONS.weather },
  sensor: { icon: SOURCE_ICONS.sensor, emptyRoute: ['Uploads'] },
  machine: { icon: SOURCE_ICONS.machine, emptyRoute: ['Uploads', { kind: 'machine' }] },
  entries: { icon: 'document-text-outline', emptyRoute: ['EntryEditor'] },
  maps: { icon: 'layers-outline', emptyRoute: ['Uploads'] },
};

const READINGS_VIEW = { Summary: ReadingsLayerSummary, CellSection: CellReadingsSection };

/**
 * By provider id. `Summary` goes above the legend. `CellSection` goes into Cell detail, and shows
 * its children directly after the cell's value.
 */
const PROVIDER_VIEWS = {
  weather: { Summary: WeatherLayerSummary, CellSection: CellWeatherSection },
  sensor: READINGS_VIEW,
  machine: READINGS_VIEW,
  entries: { CellSection: null },
  margin: { Summary: MarginSummary },
  estimate: { Summary: EstimateSummary, CellSection: CellEstimateSection },
  relief: { Summary: ReliefLayerSummary },
  maps: { Summary: MapLayerSummary, CellSection: CellReadingsSection },
  stability: { Summary: ZoneLayerSummary },
  zones: { Summary: ZoneLayerSummary },
  prescriptions: { Summary: PrescriptionLayerSummary },
};

/** The components for a loaded layer. By default, Cell detail shows the cell's value. */
export const getLayerView = (layer) =>
  layer ? { CellSection: CellValueSection, ...PROVIDER_VIEWS[layer.metric.providerId] } : {};
