import { getDayKey, listHarvests } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';
import Legend from '../../components/field/Legend';
import { COLORS, SPACING } from '../../constants/theme';
import { useOrthophoto } from '../../hooks/map/useOrthophoto';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import OperationCard from '../Operations/OperationCard';
import DaySlider from './DaySlider';
import LayerPickers from './LayerPickers';
import { SOURCE_VIEWS, getLayerView } from './layerViews';

const TYPICAL_DESCRIPTION_HEIGHT = 74;
/** A shorter phone shows fewer rows of controls, to leave their height to the field. */
const MIN_FULL_CONTROLS_HEIGHT = 720;

export default function LayerControls({ field, layerState, isLegendOnly, onNavigate }) {
  const { t } = useTranslation();
  // The spinner takes this height, so that the map keeps its size while a layer loads.
  const [descriptionHeight, setDescriptionHeight] = useState(TYPICAL_DESCRIPTION_HEIGHT);
  const { source, status, error, retry, layer, choice } = layerState;
  // Without a requested source, the default layer is empty only if the field has no imports at all.
  const emptyKey = layerState.requestedSource ? source : 'field';
  const emptyRoute = layerState.requestedSource ? SOURCE_VIEWS[source].emptyRoute : ['Uploads'];
  const { Summary } = getLayerView(layer);
  const isWide = useIsWideLayout();
  const isCompact = useWindowDimensions().height < MIN_FULL_CONTROLS_HEIGHT && !isWide;
  // Its single days have raw values only, so the raw view can offer them.
  const isOnlyOperation =
    choice?.selection.statistic === 'cleaned' && choice.metric.periods.length === 1;
  const { context, inputStates } = layerState.layerInputs;
  // A harvest without a monitor's log has no layer, and only the catalogue tells if it has one.
  const weighedHarvest =
    inputStates.catalog.status !== 'loading' && listHarvests(context).at(-1)?.operation;
  const { formatDay } = useFormatters();
  const orthophoto = useOrthophoto(field.id);
  const getEmptyMessage = () =>
    source === 'maps' && orthophoto
      ? t('orthophotos.onlyMap', { date: formatDay(getDayKey(orthophoto.timeMs, field.timeZone)) })
      : t(`fieldView.emptyLayer.${emptyKey}`);
  if (isLegendOnly && layer) {
    return (
      <View style={styles.controls}>
        <Legend layer={layer} />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      {weighedHarvest && (!layerState.requestedSource || source === 'machine') ? (
        <OperationCard
          operation={weighedHarvest}
          onPress={() => onNavigate('Operation', { dayKey: weighedHarvest.lastDayKey })}
        />
      ) : null}
      <LayerPickers layerState={layerState} isCompact={isCompact} />
      {layer ? (
        <View
          style={styles.description}
          onLayout={({ nativeEvent }) =>
            setDescriptionHeight(nativeEvent.layout.height || TYPICAL_DESCRIPTION_HEIGHT)
          }
        >
          {layer.operation ? (
            <OperationCard
              operation={layer.operation}
              onPress={() => onNavigate('Operation', layer.selection)}
            />
          ) : null}
          {Summary && !layer.operation ? (
            <Summary field={field} layerState={layerState} onNavigate={onNavigate} />
          ) : null}
          {layer.isOutdated ? (
            <AppText role="status" variant="caption" color={COLORS.warning}>
              {t('layers.outdated')}
            </AppText>
          ) : null}
          <Legend layer={layer} />
        </View>
      ) : null}
      {status === 'error' ? <ErrorBanner error={error} onRetry={retry} /> : null}
      {status === 'empty' && emptyRoute ? (
        <Banner
          tone="neutral"
          message={getEmptyMessage()}
          actionLabel={t(`fieldView.emptyLayerAction.${emptyKey}`)}
          onAction={field.canEdit && (() => onNavigate(...emptyRoute))}
        />
      ) : null}
      {status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={COLORS.primary}
          style={{ height: descriptionHeight }}
        />
      ) : null}
      {choice && !choice.metric.isUndated && !(isCompact && isOnlyOperation) ? (
        <DaySlider layerState={layerState} />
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
  description: { gap: 6 },
});
