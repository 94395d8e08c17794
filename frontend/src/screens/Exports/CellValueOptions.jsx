import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import CheckboxRow from '../../components/CheckboxRow';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import { useFormatters } from '../../hooks/useFormatters';

export default function CellValueOptions({
  form: { field, catalogState, cellChoice, changeValues },
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { catalog, status, error } = catalogState;
  if (!field) return <Banner message={t('exports.cellValues.chooseField')} />;
  if (status === 'loading') return <AppText variant="secondary">{t('common.loading')}</AppText>;
  if (error) return <ErrorBanner error={error} />;
  if (!cellChoice) return <Banner message={t('exports.types.readings.empty')} />;

  const { metric, selection, hasWholePeriod, period } = cellChoice;
  const changeSelection = (changes) => changeValues({ selection: { ...selection, ...changes } });

  return (
    <>
      <ChoicePicker
        isCompact
        label={t('exports.columns.metric')}
        options={catalog.map(({ label, source }, index) => ({
          value: index,
          label,
          subtitle: t(`records.sources.${source}`),
        }))}
        value={catalog.indexOf(metric)}
        onChange={(index) =>
          changeValues({
            selection: { source: catalog[index].source, metricKey: catalog[index].key },
          })
        }
      />
      {selection.isWholePeriod ? null : (
        <ChoicePicker
          isCompact
          label={t('exports.columns.day')}
          options={metric.dayKeys
            .map((dayKey) => ({ value: dayKey, label: formatDay(dayKey) }))
            .reverse()}
          value={selection.dayKey}
          onChange={(dayKey) => changeSelection({ dayKey })}
        />
      )}
      {hasWholePeriod ? (
        <CheckboxRow
          title={t('exports.cellValues.wholePeriod')}
          subtitle={
            selection.isWholePeriod
              ? `${formatDay(period.firstDayKey)} – ${formatDay(period.lastDayKey)}`
              : undefined
          }
          isChecked={selection.isWholePeriod}
          onChange={(isWholePeriod) => changeSelection({ isWholePeriod })}
        />
      ) : null}
    </>
  );
}
