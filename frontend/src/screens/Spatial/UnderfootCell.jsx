import { explainCell, findFieldCellIndex, formatFinding } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { getFillColor } from '../../components/spatial/getFillColor';
import Touchable from '../../components/Touchable';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';
import { useLocation } from '../../hooks/location/useLocation';
import { useLayerProfiles } from '../../hooks/scouting/useLayerProfiles';
import { usePose } from '../../hooks/spatial/usePoseTracker';
import { useFormatters } from '../../hooks/useFormatters';

/** The value of the cell that the user stands in, and what is most unusual about it. */
export default function UnderfootCell({ field, grid, layer, tracker, onSelectCell }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatLayerValue = useFormatLayerValue();
  const { profiles } = useLayerProfiles(field);
  const cellIndex = usePose(tracker, ({ position }) => findFieldCellIndex(grid, ...position));
  const { fix } = useLocation();
  if (!fix || cellIndex < 0) return null;
  const value = layer?.values[cellIndex];
  const valueText = Number.isFinite(value)
    ? formatLayerValue(layer, cellIndex)
    : t('spatial.ar.noData');
  const backgroundColor = getFillColor(layer, { classIndex: layer?.classIndexes[cellIndex] });
  const [finding] = explainCell(profiles, cellIndex);
  const sentence = finding?.score > 0 ? formatFinding(t, formatters, finding) : null;

  return (
    <Touchable
      aria-label={[`${t('spatial.ar.underfoot')}: ${valueText}`, sentence]
        .filter(Boolean)
        .join('. ')}
      onPress={() => onSelectCell(cellIndex)}
      style={styles.panel}
    >
      <View style={styles.row}>
        <View style={[styles.swatch, { backgroundColor }]} />
        <AppText variant="strong" color={COLORS.card} numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
        <AppText variant="caption" color={COLORS.tint} numberOfLines={1} style={styles.caption}>
          {t('spatial.ar.underfoot')}
        </AppText>
      </View>
      {sentence ? (
        <AppText variant="caption" color={COLORS.card} numberOfLines={3}>
          {sentence}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    maxWidth: 300,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.button,
    backgroundColor: SPATIAL_COLORS.panel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
  caption: { flexShrink: 100 },
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1.5, borderColor: COLORS.card },
});
