import { findFieldCellIndex } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { getFillColor } from '../../components/spatial/getFillColor';
import Touchable from '../../components/Touchable';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';
import { useLocation } from '../../hooks/location/useLocation';
import { usePose } from '../../hooks/spatial/usePoseTracker';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AR_INSET, getOverviewSize } from './arLayout';

/** A round height from which the far side of the field is several degrees below the horizon. */
function chooseRaisedHeightM({ rowCount, columnCount, cellSizeM }) {
  const diagonalM = Math.hypot(rowCount, columnCount) * cellSizeM;
  return Math.min(200, 10 * Math.ceil(diagonalM / 150));
}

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

/** The row beside the overview map: the cell underfoot, the raised viewpoint and recenter. */
export default function ArControls({ grid, layer, onSelectCell, tracker, viewport }) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const isRaised = usePose(tracker, (pose) => pose.raisedHeightM !== null);
  const recenter = useMutation({
    mutationFn: tracker.recenter,
    onSuccess: () => showToast(t('spatial.ar.recentered')),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <View style={[styles.row, { left: getOverviewSize(viewport) + 2 * AR_INSET }]}>
      <UnderfootCell grid={grid} layer={layer} tracker={tracker} onSelectCell={onSelectCell} />
      <IconButton
        variant="floating"
        icon={isRaised ? 'walk' : 'balloon-outline'}
        label={t(isRaised ? 'spatial.ar.lowerViewpoint' : 'spatial.ar.raiseViewpoint')}
        onPress={() => tracker.setRaisedHeight(isRaised ? null : chooseRaisedHeightM(grid))}
        style={[styles.firstButton, isRaised && styles.activeButton]}
      />
      <IconButton
        variant="floating"
        icon="locate"
        label={t('spatial.ar.recenter')}
        isDisabled={recenter.isPending}
        onPress={() => recenter.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: AR_INSET,
    bottom: AR_INSET,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: AR_INSET,
    pointerEvents: 'box-none',
  },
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
  firstButton: { marginLeft: 'auto' },
  activeButton: { backgroundColor: COLORS.lime },
});
