import { getDayCondition } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { WEATHER_COLORS } from '../../constants/weatherColors';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { getConditionAppearance } from './getConditionAppearance';
import WeatherFreshnessText from './WeatherFreshnessText';
import WeatherValue from './WeatherValue';

/** The selected day in Field view, as a button that opens the Weather screen. */
export default function WeatherLayerSummary({ field, layerState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTemperatureRange, formatPrecipitation } = useWeatherFormatters();
  const { day } = layerState.layer;
  const weatherState = layerState.inputState;
  const { weather, todayKey } = weatherState;
  const { icon, listIcon } = getConditionAppearance(
    getDayCondition(weather.hours, day.dayKey, field.timeZone),
  );
  const periodLabel = day.period === 'past' ? null : t(`weather.periods.${day.period}`);

  return (
    <Touchable
      accessibilityHint={t('weather.openDetails')}
      onPress={() => navigation.navigate('Weather', { fieldId: field.id })}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={listIcon} />
      <View style={styles.body}>
        <View style={styles.values}>
          <AppText variant="label" color={COLORS.text}>
            {formatRelativeDay(day.dayKey, todayKey)}
          </AppText>
          <WeatherValue
            icon="thermometer-outline"
            iconColor={WEATHER_COLORS.temperature}
            label={t('weather.metrics.temperature')}
            value={formatTemperatureRange(day, 0)}
          />
          <WeatherValue
            icon="rainy-outline"
            iconColor={WEATHER_COLORS.precipitation}
            label={t('weather.metrics.precipitation')}
            value={formatPrecipitation(day.precipMm)}
          />
        </View>
        <AppText variant="caption">
          {[periodLabel, weather.attribution].filter(Boolean).join(' · ')}
        </AppText>
        <WeatherFreshnessText weatherState={weatherState} timeZone={field.timeZone} />
      </View>
      <Icon name="chevron-forward" size={18} color={COLORS.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  body: { flex: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
});
