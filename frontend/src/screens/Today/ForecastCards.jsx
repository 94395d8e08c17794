import { getDayKey, listFarmFrostNights, listFarmSprayWindows } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import OptionList, { MAX_OPTIONS_WITHOUT_SEARCH } from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import RowsCard from './RowsCard';
import { describeFields } from './farmRows';

const SPRAY_APPEARANCES = {
  suitable: { icon: 'checkmark', tone: 'success' },
  unsuitable: { icon: 'close', tone: 'neutral' },
  unknown: { icon: 'help', tone: 'warning' },
};

/** The next spray windows and the nights with frost, each with the fields that it holds for. */
export default function ForecastCards({ farmWeather: { areas, nowMs }, fieldCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime, formatTemperature, formatTimeRange } = useWeatherFormatters();
  const [sheet, setSheet] = useState({ isOpen: false, fields: [] });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function openWeather(fieldId) {
    closeSheet();
    navigation.navigate('Weather', { fieldId });
  }

  function renderRow({ id, fields }, title, appearance) {
    const needsChoice = fields.length > 1 && fields.length < fieldCount;
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={describeFields(t, fields, fieldCount)}
        onPress={() =>
          needsChoice ? setSheet({ isOpen: true, title, fields }) : openWeather(fields[0].id)
        }
        {...appearance}
      />
    );
  }

  const formatForRow = ({ fields: [{ timeZone }] }, formatValue, value) =>
    formatValue(value, timeZone, getDayKey(nowMs, timeZone));

  function renderSprayRow(row) {
    const title =
      row.status === 'suitable'
        ? formatForRow(row, formatTimeRange, row)
        : t(`today.spray.${row.status}`, { count: row.hourCount });
    return renderRow(row, title, SPRAY_APPEARANCES[row.status]);
  }

  function renderFrostRow(row) {
    const temperature = formatTemperature(row.minTempC);
    const title = t(`weather.frost.later.${row.level}`, {
      minTime: formatForRow(row, formatRelativeTime, row.minTimeMs),
      minTemperature: row.isOpenEnded ? t('weather.frost.orBelow', { temperature }) : temperature,
    });
    return renderRow(row, title, {
      icon: 'snow',
      tone: row.level === 'airFrost' ? 'warning' : 'info',
    });
  }

  return (
    <>
      <RowsCard
        title={t('today.spray.title')}
        rows={listFarmSprayWindows(areas, nowMs)}
        renderRow={renderSprayRow}
      />
      <RowsCard
        title={t('today.frost')}
        rows={listFarmFrostNights(areas, nowMs)}
        renderRow={renderFrostRow}
      />
      <Sheet
        isOpen={sheet.isOpen}
        isFullHeight={sheet.fields.length > MAX_OPTIONS_WITHOUT_SEARCH}
        title={sheet.title}
        onClose={closeSheet}
      >
        <OptionList
          label={t('tabs.fields')}
          options={sheet.fields.map((field) => ({ value: field.id, label: field.name }))}
          onChange={openWeather}
        />
      </Sheet>
    </>
  );
}
