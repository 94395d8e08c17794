import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';

export const RAIN_PERIODS = ['day', 'week'];

/** A row of `listFieldRain`, which opens its field. */
export default function RainRow({ field, rain, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrecipitation } = useWeatherFormatters();

  function renderTotal(period) {
    const { precipMm = null, isComplete } = rain?.[period] ?? {};
    const isLowerBound = precipMm !== null && !isComplete;
    return (
      <View key={period} style={styles.total}>
        <AppText variant="strong">
          {(isLowerBound ? '≥ ' : '') + formatPrecipitation(precipMm)}
        </AppText>
        <AppText variant="caption">{t(`today.rain.periods.${period}`)}</AppText>
      </View>
    );
  }

  return (
    <ListRow
      title={field.name}
      trailing={RAIN_PERIODS.map(renderTotal)}
      onPress={() => navigation.navigate('FieldView', { fieldId: field.id })}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ total: { minWidth: 64, alignItems: 'flex-end' } });
