import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';
import Legend from '../../components/field/Legend';
import { COLORS, SPACING } from '../../constants/theme';
import { isReadingSource } from '../../hooks/fieldView/useLayerState';
import ReadingsLayerSummary from '../Analysis/ReadingsLayerSummary';
import WeatherLayerSummary from '../Weather/WeatherLayerSummary';
import DaySlider from './DaySlider';
import LayerPickers from './LayerPickers';

const EMPTY_LAYER_ROUTES = { sensor: 'Uploads', machine: 'Uploads', entries: 'EntryEditor' };

export default function LayerControls({
  field,
  source,
  layerState,
  onSelectSource,
  onChange,
  onNavigate,
}) {
  const { t } = useTranslation();
  const { status, error, retry, layer, dayKeys } = layerState;
  const emptyLayerRoute = EMPTY_LAYER_ROUTES[source];
  return (
    <View style={styles.controls}>
      <LayerPickers
        source={source}
        layerState={layerState}
        onSelectSource={onSelectSource}
        onChange={onChange}
      />
      {source === 'weather' ? <WeatherLayerSummary field={field} layerState={layerState} /> : null}
      {isReadingSource(source) ? (
        <ReadingsLayerSummary field={field} layerState={layerState} />
      ) : null}
      {status === 'error' ? <ErrorBanner error={error} onRetry={retry} /> : null}
      {status === 'empty' && emptyLayerRoute ? (
        <Banner
          tone="neutral"
          message={t(`fieldView.emptyLayer.${source}`)}
          actionLabel={t(`fieldView.emptyLayerAction.${source}`)}
          onAction={() =>
            onNavigate(emptyLayerRoute, isReadingSource(source) ? { kind: source } : {})
          }
        />
      ) : null}
      {status === 'loading' && !layer ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={COLORS.primary}
          style={styles.spinner}
        />
      ) : null}
      {layer ? <Legend layer={layer} /> : null}
      {dayKeys.length > 0 ? (
        <DaySlider
          dayKeys={dayKeys}
          selection={layerState.selection}
          wholePeriodLabel={layerState.wholePeriodLabel}
          onChange={onChange}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 6,
    paddingHorizontal: SPACING.medium,
    paddingTop: SPACING.small,
    paddingBottom: 6,
  },
  // As tall as the legend, so that the map keeps its size when the data arrives.
  spinner: { height: 48 },
});
