import { estimateSowingDay, matchCrop, parseSeasonId } from '@barazda/core';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import FormTextField from '../../components/FormTextField';
import NumberField from '../../components/NumberField';
import CropField from '../../components/seasons/CropField';
import { useFormatters } from '../../hooks/useFormatters';

/** The inputs of a season. An empty number shows the catalogue's value, which then applies. */
export default function SeasonForm() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { values, errors, setFieldValue } = useFormikContext();
  const { id, crop, sownOn } = values;
  const listedCrop = matchCrop(crop);
  const formatDefault = (key) => (listedCrop?.[key] ? formatNumber(listedCrop[key]) : undefined);
  const toggleSowingDay = () =>
    setFieldValue('sownOn', sownOn ? '' : estimateSowingDay({ ...parseSeasonId(id), crop }));

  return (
    <>
      <CropField name="crop" />
      <FormTextField name="variety" label={t('seasons.form.variety')} autoCorrect={false} />
      {sownOn ? (
        <DateTimeField
          mode="date"
          label={t('seasons.form.sownOn')}
          value={sownOn}
          error={errors.sownOn && t(`errors.${errors.sownOn}`)}
          onChange={(dayKey) => setFieldValue('sownOn', dayKey)}
        />
      ) : null}
      <Button
        isCompact
        variant={sownOn ? 'text' : 'secondary'}
        icon={sownOn ? 'close' : 'calendar-outline'}
        label={t(sownOn ? 'seasons.form.removeSownOn' : 'seasons.form.addSownOn')}
        onPress={toggleSowingDay}
      />
      <NumberField
        name="standardMoisturePct"
        label={t('seasons.form.standardMoisturePct')}
        unit="%"
        placeholder={formatDefault('standardMoisturePct')}
        hint={t('seasons.form.standardMoistureHint')}
      />
      <NumberField
        name="bushelWeightLb"
        label={t('seasons.form.bushelWeightLb')}
        unit="lb"
        placeholder={formatDefault('bushelWeightLb')}
        hint={t('seasons.form.bushelWeightHint')}
      />
    </>
  );
}
