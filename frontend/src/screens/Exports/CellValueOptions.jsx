import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';
import LayerPicker from '../Analysis/LayerPicker';

export default function CellValueOptions({
  form: { field, layerInputs, cellChoice, changeValues },
}) {
  const { t } = useTranslation();
  const { status, error } = layerInputs.inputStates.catalog;
  if (!field) return <Banner message={t('exports.cellValues.chooseField')} />;
  if (status === 'loading') return <AppText variant="secondary">{t('common.loading')}</AppText>;
  if (error) return <ErrorBanner error={error} />;
  if (!cellChoice) return <Banner message={t('exports.types.readings.empty')} />;
  return (
    <LayerPicker
      label={t('analysis.picker.layer')}
      context={layerInputs.context}
      choice={cellChoice}
      hasStatistic={false}
      onChange={(selection) => changeValues({ selection })}
    />
  );
}
