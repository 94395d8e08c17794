import { getDisplayConversion } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import AppText from '../AppText';

const MAX_BAR_WIDTH_PX = 64;

/** Returns the longest round distance that fits the bar, in the user's units. */
function chooseScale(metersPerPixel, unitSystem) {
  const maxDistanceM = metersPerPixel * MAX_BAR_WIDTH_PX;
  const longUnit = getDisplayConversion('km', unitSystem);
  const isLong = longUnit.convert(maxDistanceM / 1000) >= 1;
  const { unit, convert } = isLong ? longUnit : getDisplayConversion('m', unitSystem);
  const maxDistance = convert(isLong ? maxDistanceM / 1000 : maxDistanceM);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = ([5, 2].find((step) => step * magnitude <= maxDistance) ?? 1) * magnitude;
  return { distance, unit, widthPx: (MAX_BAR_WIDTH_PX * distance) / maxDistance };
}

/** The north arrow and the scale. */
export default function ScaleBar({ metersPerPixel }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { formatValue } = useFormatters();
  const { distance, unit, widthPx } = chooseScale(metersPerPixel, unitSystem);
  const distanceText = formatValue(distance, unit);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance: distanceText })}
      style={styles.container}
    >
      <Svg width={10} height={14}>
        <Path d="M5 0L10 14L5 10.5L0 14Z" fill={COLORS.error} />
      </Svg>
      <AppText variant="caption" color={COLORS.text} style={styles.north}>
        {t('map.north')}
      </AppText>
      <View testID="map-scale-bar" style={[styles.bar, { width: widthPx }]} />
      <AppText variant="caption" color={COLORS.text}>
        {distanceText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: MAP_COLORS.panel,
  },
  north: { fontWeight: '800', marginRight: SPACING.tiny },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: COLORS.text },
});
