import { SPRAY_LIMITS, assessSprayHours, mergeSprayPeriods } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import CardHeader from './CardHeader';
import SprayTimeline from './SprayTimeline';

const REASON_ICONS = {
  rain: 'rainy-outline',
  rainAfter: 'rainy-outline',
  wind: 'speedometer-outline',
  gusts: 'speedometer-outline',
  cold: 'thermometer-outline',
  heat: 'thermometer-outline',
  dryAir: 'water-outline',
  noData: 'help',
};

function SprayPeriodRow({ period, timeZone, todayKey }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useWeatherFormatters();
  const { hourCount, reasons } = period;
  const isSuitable = reasons.length === 0;

  return (
    <ListRow
      role="listitem"
      icon={isSuitable ? 'checkmark' : REASON_ICONS[reasons[0]]}
      tone={isSuitable ? 'success' : 'neutral'}
      title={formatTimeRange(period, timeZone, todayKey)}
      subtitle={
        isSuitable
          ? t('weather.spray.suitableHours', { count: hourCount })
          : reasons.map((reason) => t(`weather.spray.reasons.${reason}`)).join(' · ')
      }
    />
  );
}

export default function SprayWindowsCard({
  field: { timeZone },
  weatherState: { weather, nowMs, todayKey, isOutdated, isExpired },
}) {
  const { t } = useTranslation();
  const { formatWind, formatTemperature, formatHumidity, formatRelativeTime } =
    useWeatherFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const sprayHours = useMemo(() => assessSprayHours(weather.hours, nowMs), [weather.hours, nowMs]);
  const periods = mergeSprayPeriods(sprayHours);
  const windows = periods.filter(({ reasons }) => reasons.length === 0);
  const listedPeriods = isExpanded ? periods : windows;
  const missingHourCount = sprayHours.filter(({ reasons }) => reasons.includes('noData')).length;

  if (isExpired || missingHourCount === sprayHours.length) {
    return (
      <Card title={t('weather.spray.title')}>
        <AppText variant="secondary">
          {t(isExpired ? 'weather.forecastExpired' : 'weather.spray.noValues')}
        </AppText>
      </Card>
    );
  }

  return (
    <Card>
      <CardHeader title={t('weather.spray.title')} badgeLabel={t('weather.spray.horizon')} />
      {isOutdated ? (
        <Banner
          tone="warning"
          message={t('weather.spray.outdated', {
            time: formatRelativeTime(weather.fetchedAt, timeZone, todayKey),
          })}
        />
      ) : null}
      {missingHourCount > 0 ? (
        <Banner
          tone="neutral"
          icon="help-circle-outline"
          message={t('weather.spray.missingHours', { count: missingHourCount })}
        />
      ) : null}
      {missingHourCount === 0 && windows.length === 0 ? (
        <Banner tone="neutral" icon="close-circle-outline" message={t('weather.spray.noWindow')} />
      ) : null}
      <SprayTimeline sprayHours={sprayHours} timeZone={timeZone} todayKey={todayKey} />
      {listedPeriods.length > 0 ? (
        <View role="list" style={styles.periods}>
          {listedPeriods.map((period) => (
            <SprayPeriodRow
              key={period.startMs}
              period={period}
              timeZone={timeZone}
              todayKey={todayKey}
            />
          ))}
        </View>
      ) : null}
      {windows.length < periods.length ? (
        <Button
          isCompact
          variant="secondary"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'weather.spray.hideUnsuitable' : 'weather.spray.showUnsuitable')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
      <AppText variant="caption">
        {t('weather.spray.limits', {
          maxWind: formatWind(SPRAY_LIMITS.maxWindMs),
          maxGust: formatWind(SPRAY_LIMITS.maxGustMs),
          dryHours: SPRAY_LIMITS.dryHoursAfter,
          minTemperature: formatTemperature(SPRAY_LIMITS.minTempC),
          maxTemperature: formatTemperature(SPRAY_LIMITS.maxTempC),
          minHumidity: formatHumidity(SPRAY_LIMITS.minHumidityPct),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  periods: { gap: SPACING.medium },
});
