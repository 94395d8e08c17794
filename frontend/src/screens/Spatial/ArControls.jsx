import { computeHeadingDegrees, findFieldCellIndex } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { getFillColor } from '../../components/spatial/getFillColor';
import OverviewMap from '../../components/spatial/OverviewMap';
import Touchable from '../../components/Touchable';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';
import { useLocation } from '../../hooks/location/useLocation';
import { usePose } from '../../hooks/spatial/usePoseTracker';
import { useViewpoint } from '../../hooks/spatial/useViewpoint';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AR_INSET, OVERVIEW_SIZE } from './arLayout';

function UnderfootCell({ grid, layer, tracker, onSelectCell }) {
  const { t } = useTranslation();
  const formatLayerValue = useFormatLayerValue();
  const cellIndex = usePose(tracker, ({ position }) => findFieldCellIndex(grid, ...position));
  const { fix } = useLocation();
  if (!fix || cellIndex < 0) return null;
  const value = layer?.values[cellIndex];
  const valueText = Number.isFinite(value)
    ? formatLayerValue(layer, cellIndex)
    : t('spatial.ar.noData');
  const backgroundColor = getFillColor(layer, { classIndex: layer?.classIndexes[cellIndex] });

  return (
    <Touchable
      aria-label={`${t('spatial.ar.underfoot')}: ${valueText}`}
      onPress={() => onSelectCell(cellIndex)}
      style={styles.underfoot}
    >
      <View style={[styles.swatch, { backgroundColor }]} />
      <View style={styles.underfootText}>
        <AppText variant="caption" color={COLORS.tint} numberOfLines={1}>
          {t('spatial.ar.underfoot')}
        </AppText>
        <AppText variant="strong" color={COLORS.card} numberOfLines={1}>
          {valueText}
        </AppText>
      </View>
    </Touchable>
  );
}

function PositionOverview({ field, tracker, ...mapProps }) {
  const { fix, rotation } = usePose(tracker);
  return (
    <OverviewMap
      {...mapProps}
      boundary={field.boundary}
      position={fix.position}
      headingDegrees={computeHeadingDegrees(rotation)}
      size={OVERVIEW_SIZE}
    />
  );
}

/** The bottom of the AR view: the overview map, the cell underfoot, the viewpoint and recenter. */
export default function ArControls({
  field,
  grid,
  layer,
  onSelectCell,
  tracker,
  viewport,
  focalLengthPx,
}) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const { isRaised, toggleViewpoint } = useViewpoint(
    tracker,
    field.boundary,
    viewport.height / 2 / focalLengthPx,
  );
  const recenter = useMutation({
    mutationFn: tracker.recenter,
    onSuccess: () => showToast(t('spatial.ar.recentered')),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <View style={styles.row}>
      <PositionOverview
        field={field}
        grid={grid}
        layer={layer}
        tracker={tracker}
        halfViewTangent={viewport.width / 2 / focalLengthPx}
        label={t('spatial.ar.overview')}
      />
      <View style={[styles.row, styles.wrapping]}>
        <UnderfootCell grid={grid} layer={layer} tracker={tracker} onSelectCell={onSelectCell} />
        <View style={[styles.row, styles.buttons]}>
          <Button
            isCompact
            variant="lime"
            icon={isRaised ? 'walk' : 'arrow-up'}
            label={t(isRaised ? 'spatial.ar.lowerViewpoint' : 'spatial.ar.raiseViewpoint')}
            onPress={toggleViewpoint}
          />
          <IconButton
            variant="floating"
            icon="locate"
            label={t('spatial.ar.recenter')}
            isDisabled={recenter.isPending}
            onPress={() => recenter.mutate()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: AR_INSET, pointerEvents: 'box-none' },
  wrapping: { flex: 1, flexWrap: 'wrap' },
  buttons: { marginLeft: 'auto' },
  underfoot: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 10,
    borderRadius: RADII.button,
    backgroundColor: SPATIAL_COLORS.panel,
  },
  underfootText: { flexShrink: 1 },
  swatch: { width: 18, height: 18, borderRadius: 5, borderWidth: 1.5, borderColor: COLORS.card },
});
