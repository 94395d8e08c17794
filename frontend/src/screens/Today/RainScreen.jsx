import { listFieldRain } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ScreenList from '../../components/ScreenList';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useFarmWeather } from '../../hooks/today/useFarmWeather';
import { useBottomInset } from '../../hooks/useBottomInset';
import ListMapLayout from '../Fields/ListMapLayout';
import WeatherAttribution from '../Weather/WeatherAttribution';
import FarmWeatherNotice from './FarmWeatherNotice';
import LastUpdatedText from './LastUpdatedText';
import RainMap from './RainMap';
import RainRow, { RAIN_PERIODS } from './RainRow';
import withFields from './withFields';

const renderCard = (row, style) => (
  <Card style={[styles.card, style]}>
    <RainRow {...row} style={styles.row} />
  </Card>
);

function RainScreen({ fields }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('week');
  const farmWeather = useFarmWeather(fields);
  const { fetchedAt, attribution } = farmWeather;
  const rows = listFieldRain(farmWeather, period);
  const paddingBottom = SPACING.page + useBottomInset();

  const header = (
    <View style={styles.item}>
      <FarmWeatherNotice farmWeather={farmWeather} />
      <LastUpdatedText timeMs={fetchedAt} timeZone={fields[0].timeZone} />
      <AppText variant="caption">{t('today.rain.method')}</AppText>
      {fetchedAt ? <WeatherAttribution weather={attribution} /> : null}
    </View>
  );

  return (
    <ListMapLayout
      toolbar={
        <SegmentedControl
          label={t('today.rain.period')}
          options={RAIN_PERIODS.map((value) => ({
            value,
            label: t(`today.rain.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
          style={styles.periods}
        />
      }
      list={
        <ScreenList
          key={period}
          data={rows}
          keyExtractor={(row) => row.field.id}
          renderItem={({ item }) => renderCard(item, styles.item)}
          ListHeaderComponent={header}
          contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom }}
        />
      }
      map={<RainMap fields={fields} rows={rows} period={period} renderCard={renderCard} />}
    />
  );
}

export default withFields(RainScreen);

const styles = StyleSheet.create({
  periods: { flex: 1 },
  item: { gap: SPACING.tiny, marginBottom: SPACING.small },
  card: { padding: 0 },
  row: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.small },
});
