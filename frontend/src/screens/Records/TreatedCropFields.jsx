import { findEppoCode, findSeason, getDayKey } from '@barazda/core';
import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/FormTextField';
import CropField from '../../components/seasons/CropField';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';

/** A treatment's crop and its EPPO code. They are those of its day's season until the user types. */
export default function TreatedCropFields({ field }) {
  const { t } = useTranslation();
  const [values, changeValues] = useTreatmentValues();
  const { isCropAutomatic } = values;
  const dayKey = getDayKey(useFormikContext().values.occurredAt, field.timeZone);
  const crop = findSeason(field, { dayKey }).season?.crop ?? '';

  useEffect(() => {
    if (isCropAutomatic) changeValues({ crop, eppoCode: findEppoCode(crop) ?? '' });
  }, [changeValues, isCropAutomatic, crop]);

  function changeCrop(name) {
    // A code that came with the previous crop goes with it; one that the user typed stays.
    const typedCode = values.eppoCode === findEppoCode(values.crop) ? '' : values.eppoCode;
    changeValues({ crop: name, eppoCode: findEppoCode(name) ?? typedCode, isCropAutomatic: false });
  }

  return (
    <>
      <CropField name="treatment.crop" onChangeText={changeCrop} />
      <FormTextField
        name="treatment.eppoCode"
        label={t('treatment.eppoCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
