import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import DetailRow from '../../components/DetailRow';
import { COLORS, SPACING } from '../../constants/theme';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';

export default function WeatherSummaryDetails({ weatherSummary }) {
  const { t } = useTranslation();
  const {
    formatTemperature,
    formatTemperatureRange,
    formatPrecipitation,
    formatWind,
    formatHumidity,
  } = useWeatherFormatters();
  const { isComplete, attribution, period = 'past' } = weatherSummary;
  const values = {
    temperatureRange: formatTemperatureRange(weatherSummary),
    meanTemperature: formatTemperature(weatherSummary.meanTempC),
    precipitation: formatPrecipitation(weatherSummary.precipMm),
    meanWind: formatWind(weatherSummary.meanWindMs),
    maxGust: formatWind(weatherSummary.maxGustMs),
    meanHumidity: formatHumidity(weatherSummary.meanHumidityPct),
  };
  return (
    <View style={styles.rows}>
      {Object.entries(values).map(([key, value]) => (
        <DetailRow key={key} label={t(`weather.summary.${key}`)} value={value} />
      ))}
      {isComplete ? null : (
        <AppText variant="caption" color={COLORS.warning}>
          {t('weather.summary.incomplete')}
        </AppText>
      )}
      {attribution ? (
        <View style={styles.source}>
          {period === 'past' ? null : <Badge tone="info" label={t(`weather.periods.${period}`)} />}
          <AppText variant="caption">{attribution}</AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
});
