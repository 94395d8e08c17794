import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

export default function WeakestAreasCard({ areas, unit, onWalk, onSave }) {
  const { t } = useTranslation();
  const { formatArea, formatValue } = useFormatters();
  return (
    <Card title={t('analysis.weakest.title')}>
      <AppText variant="secondary">{t('analysis.weakest.hint')}</AppText>
      {areas.map(({ rank, areaHa, mean, markerGeometry: geometry }) => {
        const name = t('analysis.weakest.name', { rank });
        return (
          <View key={rank} role="group" aria-label={name} style={styles.area}>
            <ListRow
              icon={
                <AppText variant="strong" color={COLORS.warning}>
                  {rank}
                </AppText>
              }
              tone="warning"
              title={name}
              subtitle={t('analysis.weakest.details', {
                area: formatArea(areaHa),
                mean: formatValue(mean, unit),
              })}
            />
            <View style={styles.actions}>
              <Button
                label={t('analysis.weakest.walkTo')}
                icon="walk-outline"
                variant="secondary"
                isCompact
                style={styles.action}
                onPress={() => onWalk({ name, geometry })}
              />
              <Button
                label={t('analysis.weakest.saveAsMarker')}
                icon="location-outline"
                variant="secondary"
                isCompact
                style={styles.action}
                onPress={() => onSave({ name, geometry })}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  area: {
    gap: SPACING.small,
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
    borderTopColor: COLORS.cardBorder,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1 },
});
