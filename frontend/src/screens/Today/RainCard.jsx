import { listFieldRain } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import WeatherAttribution from '../Weather/WeatherAttribution';
import RainRow from './RainRow';

const MAX_ROW_COUNT = 3;

/** The wettest, the median and the driest field, since neighbours have equal totals. */
function selectRows(rows) {
  if (rows.length <= MAX_ROW_COUNT) return rows;
  return [rows[0], rows[Math.floor(rows.length / 2)], rows.at(-1)];
}

export default function RainCard({ farmWeather }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('today.rain.title');
  return (
    <Card role="group" aria-label={title} title={title}>
      {selectRows(listFieldRain(farmWeather, 'week')).map((row) => (
        <RainRow key={row.field.id} {...row} />
      ))}
      <Button
        isCompact
        variant="secondary"
        icon="map-outline"
        label={t('today.rain.showAll')}
        onPress={() => navigation.navigate('Rain', {})}
      />
      <WeatherAttribution weather={farmWeather.attribution} />
    </Card>
  );
}
