import { FORECAST_DAY_COUNT, FROST_LIMITS_C, getDayCondition } from '@barazda/core';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { WEATHER_COLORS } from '../../constants/weatherColors';
import { useFormatters } from '../../hooks/useFormatters';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import CardHeader from './CardHeader';
import { getConditionAppearance } from './getConditionAppearance';

function OutlookRow({ day, condition, todayKey, percentScale }) {
  const { t } = useTranslation();
  const { formatShortDay, formatWeekday } = useFormatters();
  const { formatTemperature, formatTemperatureRange, formatPrecipitation, formatRelativeDay } =
    useWeatherFormatters();
  const { icon, listIcon } = getConditionAppearance(condition);
  const hasTemperature = Number.isFinite(day.minTempC);
  const hasFrost = hasTemperature && day.minTempC <= FROST_LIMITS_C.airFrost;
  const description = [
    formatRelativeDay(day.dayKey, todayKey),
    ...(day.isComplete ? [] : [t('weather.partOfDay')]),
    t(`weather.conditions.${condition}`),
    formatTemperatureRange(day, 0),
    formatPrecipitation(day.precipMm),
  ].join(', ');

  return (
    <View accessible role="listitem" aria-label={description} style={styles.row}>
      <View style={styles.day}>
        <AppText variant="strong">
          {day.dayKey === todayKey ? t('weather.today') : formatWeekday(day.dayKey)}
        </AppText>
        <AppText variant="caption">{formatShortDay(day.dayKey)}</AppText>
        {day.isComplete ? null : (
          <AppText variant="caption" color={COLORS.warning}>
            {t('weather.outlook.partial')}
          </AppText>
        )}
      </View>
      <View style={styles.precipitation}>
        <Icon name={icon} size={22} color={listIcon} />
        <AppText
          variant="caption"
          color={day.precipMm > 0 ? WEATHER_COLORS.precipitation : undefined}
        >
          {formatPrecipitation(day.precipMm)}
        </AppText>
      </View>
      <AppText variant="secondary" style={styles.temperature}>
        {formatTemperature(day.minTempC, 0)}
      </AppText>
      <View style={styles.track}>
        {hasTemperature ? (
          <View
            style={[
              styles.range,
              hasFrost && styles.frostRange,
              {
                left: `${percentScale(day.minTempC)}%`,
                right: `${100 - percentScale(day.maxTempC)}%`,
              },
            ]}
          />
        ) : null}
      </View>
      <AppText variant="strong" style={styles.temperature}>
        {formatTemperature(day.maxTempC, 0)}
      </AppText>
    </View>
  );
}

export default function OutlookCard({
  field,
  weatherState: { weather, days, todayKey, isExpired },
}) {
  const { t } = useTranslation();
  const { formatTemperature } = useWeatherFormatters();
  const outlookDays = days.filter(({ dayKey }) => dayKey >= todayKey);
  const missingDayCount = FORECAST_DAY_COUNT - outlookDays.filter((day) => day.isComplete).length;
  const percentScale = scaleLinear(
    extent(outlookDays.flatMap((day) => [day.minTempC, day.maxTempC])),
    [0, 100],
  );

  return (
    <Card>
      <CardHeader title={t('weather.outlook.title')} badgeLabel={t('weather.periods.forecast')} />
      {isExpired || outlookDays.length === 0 ? (
        <AppText variant="secondary">{t('weather.forecastExpired')}</AppText>
      ) : (
        <>
          <View role="list">
            {outlookDays.map((day) => (
              <OutlookRow
                key={day.dayKey}
                day={day}
                condition={getDayCondition(weather.hours, day.dayKey, field.timeZone)}
                todayKey={todayKey}
                percentScale={percentScale}
              />
            ))}
          </View>
          {missingDayCount > 0 ? (
            <AppText variant="caption" color={COLORS.warning}>
              {t('weather.outlook.missingDays', { count: missingDayCount })}
            </AppText>
          ) : null}
          <AppText variant="caption">
            {t('weather.outlook.frostLimits', {
              airLimit: formatTemperature(FROST_LIMITS_C.airFrost),
              groundLimit: formatTemperature(FROST_LIMITS_C.groundFrost),
            })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: COLORS.cardBorder,
  },
  day: { minWidth: 56 },
  precipitation: { minWidth: 52, alignItems: 'center' },
  temperature: { minWidth: 46, textAlign: 'right' },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: COLORS.cardBorder },
  range: {
    position: 'absolute',
    minWidth: 6,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: WEATHER_COLORS.temperature,
  },
  frostRange: { backgroundColor: WEATHER_COLORS.frost },
});
