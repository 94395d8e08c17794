import { computeZoneAreasHa } from '@barazda/core';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** The zones' areas, which stay in view while the settings scroll. */
export default function ZoneAreaLegend({ zoneMap }) {
  const { formatArea } = useFormatters();
  return (
    // ZoneList has the same areas, with their zones' names.
    <View aria-hidden style={styles.legend}>
      {computeZoneAreasHa(zoneMap.grid, zoneMap).map((areaHa, zoneIndex) => (
        <View key={zoneIndex} style={styles.item}>
          <Icon name="ellipse" size={14} color={zoneMap.zones[zoneIndex].color} />
          <AppText variant="caption" numberOfLines={1} color={COLORS.text}>
            {formatArea(areaHa)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.page,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  // A fixed width, since another line would move the map in mid-stroke.
  item: { width: '25%', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
