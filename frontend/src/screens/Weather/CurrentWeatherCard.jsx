import { findWeatherHour, getHourCondition } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { WEATHER_COLORS } from '../../constants/weatherColors';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { getConditionAppearance } from './getConditionAppearance';
import WeatherValue from './WeatherValue';

export default function CurrentWeatherCard({
  field,
  weatherState: { weather, days, nowMs, todayKey, isExpired },
}) {
  const { t } = useTranslation();
  const {
    formatTemperature,
    formatTemperatureRange,
    formatPrecipitation,
    formatWind,
    formatHumidity,
  } = useWeatherFormatters();
  const hour = findWeatherHour(weather.hours, nowMs);
  const today = days.find(({ dayKey }) => dayKey === todayKey) ?? {};
  const condition = getHourCondition(hour);
  const { icon, background, cardIcon } = getConditionAppearance(condition, {
    isNight: hour?.isDay === false,
  });
  const color = WEATHER_COLORS.cardText;

  return (
    <View style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.highlight} />
      <View style={styles.current}>
        <View style={styles.temperatureColumn}>
          <AppText
            variant="label"
            color={color}
            numberOfLines={2}
          >{`${t('weather.now')} · ${field.name}`}</AppText>
          <AppText color={color} maxFontSizeMultiplier={1.1} style={styles.temperature}>
            {formatTemperature(hour?.tempC, 0)}
          </AppText>
          <AppText color={color}>
            {hour
              ? t(`weather.conditions.${condition}`)
              : t(isExpired ? 'weather.expired' : 'weather.noCurrentHour')}
          </AppText>
        </View>
        <View style={styles.statisticsColumn}>
          <View style={styles.iconCircle}>
            <Icon name={icon} size={34} color={cardIcon} />
          </View>
          <WeatherValue
            icon="water-outline"
            color={color}
            label={t('weather.metrics.humidity')}
            value={formatHumidity(hour?.humidityPct)}
          />
          <WeatherValue
            icon="speedometer-outline"
            color={color}
            label={t('weather.metrics.wind')}
            value={formatWind(hour?.windMs)}
          />
        </View>
      </View>
      <View style={styles.today}>
        <AppText variant="label" color={color}>
          {t(today.isComplete === false ? 'weather.expectedPartOfToday' : 'weather.expectedToday')}
        </AppText>
        <View style={styles.todayValues}>
          <WeatherValue
            icon="thermometer-outline"
            color={color}
            label={t('weather.metrics.temperature')}
            value={formatTemperatureRange(today, 0)}
          />
          <WeatherValue
            icon="rainy-outline"
            color={color}
            label={t('weather.metrics.precipitation')}
            value={formatPrecipitation(today.precipMm)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 22, overflow: 'hidden', ...SHADOWS.card },
  highlight: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 200,
    height: 200,
    borderRadius: RADII.pill,
    backgroundColor: WEATHER_COLORS.cardHighlight,
  },
  current: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: 20 },
  temperatureColumn: { flex: 1 },
  temperature: { fontSize: 52, lineHeight: 62, fontWeight: '800' },
  statisticsColumn: { gap: SPACING.tiny },
  iconCircle: {
    width: 66,
    height: 66,
    marginBottom: SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: WEATHER_COLORS.cardIconBackground,
  },
  today: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    paddingHorizontal: 20,
    paddingVertical: SPACING.medium,
    backgroundColor: WEATHER_COLORS.cardHighlight,
  },
  todayValues: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.medium },
});
