import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import OverlayPill from '../../components/spatial/OverlayPill';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** Says what the model's height means. `heightLayer` is the layer that gives it, if any. */
export default function TerrainCaption({
  terrain: { valueRange, exaggeration },
  heightLayer,
  elevationStatus,
  hasElevation,
  attribution,
}) {
  const { t } = useTranslation();
  const { formatQuantity, formatValue } = useFormatters();

  function describeHeight() {
    if (!valueRange) return t(`spatial.terrain.flat.${hasElevation ? 'level' : elevationStatus}`);
    if (heightLayer) {
      const [low, high] = valueRange.map((value) => formatValue(value, heightLayer.unit));
      return t('spatial.terrain.valueHeight', { low, high });
    }
    const [low, high] = valueRange.map((heightM) => formatQuantity(heightM, 'm', 1));
    return t(`spatial.terrain.${exaggeration > 1 ? 'exaggerated' : 'trueScale'}`, {
      low,
      high,
      exaggeration,
    });
  }

  return (
    <View style={styles.caption}>
      <OverlayPill icon="analytics" text={describeHeight()} style={styles.pill} />
      {attribution ? (
        <AppText variant="caption" color={COLORS.card} numberOfLines={1} style={styles.attribution}>
          {attribution}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  pill: { alignSelf: 'flex-start', marginHorizontal: SPACING.small, marginBottom: 6 },
  attribution: {
    alignSelf: 'flex-end',
    paddingHorizontal: 6,
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: SPATIAL_COLORS.panel,
  },
});
