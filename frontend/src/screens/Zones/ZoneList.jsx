import { formatZoneLabel, measureZones } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormatInput } from '../../hooks/zones/useInputLayers';
import ClassRow from '../Analysis/ClassRow';

/** Each zone's area, and its mean or its largest class in each of `layers`. */
export default function ZoneList({ field, grid, zoneMap, layers }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const formatInput = useFormatInput();
  const zones = useMemo(() => measureZones(grid, zoneMap, layers), [grid, zoneMap, layers]);
  const formatMean = ({ scale, unit }, value) => scale.labels?.[value] ?? formatValue(value, unit);
  return (
    <Card>
      {zones.map((zone, zoneIndex) => {
        const label = formatZoneLabel(t, zone, zoneIndex);
        const share = formatValue((100 * zone.areaHa) / field.areaHa, '%', 0);
        return (
          <View
            key={zoneIndex}
            role="group"
            aria-label={label}
            style={[styles.zone, zoneIndex > 0 && styles.divided]}
          >
            <ClassRow color={zone.color} label={label} areaHa={zone.areaHa} value={share} />
            {layers.map((layer, index) => {
              const value = formatMean(layer, zone.means[index]);
              return value === zone.description ? null : (
                <DetailRow key={index} label={formatInput(layer)} value={value} />
              );
            })}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  zone: { gap: SPACING.tiny },
  divided: { paddingTop: SPACING.medium, borderTopWidth: 1, borderTopColor: COLORS.cardBorder },
});
