import { formatZoneLabel } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import ClassRow from '../Analysis/ClassRow';
import { UNTREATED_COLOR } from './PrescriptionMap';

/** Each zone's treated area, with its rate or with `renderInput(zoneIndex)`. */
export default function RateList({ zoneMap, ground, rates, rateUnit, renderInput }) {
  const { t } = useTranslation();
  const { formatEnteredQuantity } = useFormatters();
  const context = zoneMap.isHigherStronger ? 'strength' : undefined;
  const describeLevel = ({ level, description }) =>
    !description && Math.abs(level) === 1
      ? t(`prescriptions.levels.${level > 0 ? 'highest' : 'lowest'}`, { context })
      : null;
  return (
    <>
      {zoneMap.zones.map((zone, zoneIndex) => (
        <View key={zoneIndex} testID="rate-row" style={styles.row}>
          <View style={styles.zone}>
            <ClassRow
              color={zone.color}
              label={formatZoneLabel(t, zone, zoneIndex)}
              note={describeLevel(zone)}
              areaHa={ground.zoneAreasHa[zoneIndex]}
              value={renderInput ? null : formatEnteredQuantity(rates?.[zoneIndex], rateUnit)}
            />
          </View>
          {renderInput ? <View style={styles.input}>{renderInput(zoneIndex)}</View> : null}
        </View>
      ))}
      {ground.untreatedAreaHa > 0 ? (
        <ClassRow
          color={UNTREATED_COLOR}
          label={t('prescriptions.untreated')}
          areaHa={ground.untreatedAreaHa}
          value={formatEnteredQuantity(0, rateUnit)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  zone: { flex: 3 },
  input: { flex: 2 },
});
