import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useFormatters } from '../../hooks/useFormatters';
import CardHeader from './CardHeader';
import WeatherAttribution from './WeatherAttribution';
import WeatherFreshnessText from './WeatherFreshnessText';
import WeatherSummaryDetails from './WeatherSummaryDetails';

export default function CellWeatherSection({ field, layerState, onNavigate, children }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { day } = layerState.layer;
  const weatherState = layerState.inputState;

  return (
    <>
      <Card>
        <CardHeader
          title={formatDay(day.dayKey)}
          badgeLabel={day.period !== 'past' && t(`weather.periods.${day.period}`)}
        />
        <WeatherSummaryDetails weatherSummary={day} />
        <View>
          <WeatherFreshnessText weatherState={weatherState} timeZone={field.timeZone} />
          <AppText variant="caption">{t('weather.wholeField')}</AppText>
          <WeatherAttribution weather={weatherState.weather} />
        </View>
        <Button
          isCompact
          variant="secondary"
          icon="partly-sunny-outline"
          label={t('weather.openDetails')}
          onPress={() => onNavigate('Weather', { fieldId: field.id })}
        />
      </Card>
      {children}
    </>
  );
}
