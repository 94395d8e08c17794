import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useWeather } from '../../hooks/weather/useWeather';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import withField from '../withField';
import CurrentWeatherCard from './CurrentWeatherCard';
import FrostBanner from './FrostBanner';
import HourlyChartCard from './HourlyChartCard';
import OutlookCard from './OutlookCard';
import SprayWindowsCard from './SprayWindowsCard';
import WeatherAttribution from './WeatherAttribution';
import WeatherTotalsCard from './WeatherTotalsCard';

function WeatherScreen({ field }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const weatherState = useWeather(field);
  const { status, weather, failureReason, isRefreshing, retry } = weatherState;
  if (status === 'loading') return <LoadingState label={t('weather.loading')} />;

  // Reconnecting retries by itself, and a missing provider is for the operator to set.
  const canRetry = !['offline', 'weatherNotConfigured'].includes(failureReason);
  const failureProps = {
    tone: 'warning',
    icon: 'cloud-offline',
    actionLabel: t(isRefreshing ? 'weather.loading' : 'common.retry'),
    onAction: canRetry ? retry : undefined,
  };
  if (status === 'error') {
    return (
      <EmptyState
        title={t('weather.unavailable')}
        hint={t(`errors.${failureReason}`)}
        {...failureProps}
      />
    );
  }

  const cardProps = { field, weatherState };
  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
      {failureReason ? <Banner message={t(`errors.${failureReason}`)} {...failureProps} /> : null}
      <Columns>
        <>
          <View style={styles.current}>
            <CurrentWeatherCard {...cardProps} />
            <View style={styles.source}>
              <AppText variant="caption">
                {t('weather.lastUpdated', {
                  time: formatDateTime(weather.fetchedAt, field.timeZone),
                })}
              </AppText>
              <WeatherAttribution weather={weather} />
            </View>
          </View>
          <FrostBanner {...cardProps} />
          <SprayWindowsCard {...cardProps} />
        </>
        <>
          <HourlyChartCard {...cardProps} />
          <OutlookCard {...cardProps} />
          <WeatherTotalsCard {...cardProps} />
        </>
      </Columns>
    </ScrollScreen>
  );
}

export default withField(WeatherScreen);

const styles = StyleSheet.create({
  current: { gap: SPACING.small },
  source: { alignItems: 'center' },
});
