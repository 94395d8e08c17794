import { CROPS, findEppoCode } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import OptionList from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { usePreferences } from '../../hooks/usePreferences';

/** Free text, or a crop from the list, which also sets its EPPO code. */
export default function CropField() {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const [values, changeValues] = useTreatmentValues();
  const [isListOpen, setIsListOpen] = useState(false);
  const options = CROPS.map(({ eppoCode, names }) => ({
    value: eppoCode,
    label: names[locale],
    subtitle: eppoCode,
  }));

  function changeCrop(crop) {
    // A code that came with the previous crop goes with it; one that the user typed stays.
    const typedCode = values.eppoCode === findEppoCode(values.crop) ? '' : values.eppoCode;
    changeValues({ crop, eppoCode: findEppoCode(crop) ?? typedCode, isCropAutomatic: false });
  }

  function selectCrop(eppoCode) {
    setIsListOpen(false);
    changeCrop(options.find(({ value }) => value === eppoCode).label);
  }

  return (
    <>
      <FormTextField
        name="treatment.crop"
        label={t('treatment.crop')}
        onChangeText={changeCrop}
        trailing={
          <IconButton
            icon="list"
            label={t('treatment.chooseCrop')}
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      <Sheet
        isFullHeight
        isOpen={isListOpen}
        title={t('treatment.crop')}
        onClose={() => setIsListOpen(false)}
      >
        <OptionList
          label={t('treatment.crop')}
          options={options}
          value={values.eppoCode}
          onChange={selectCrop}
        />
      </Sheet>
    </>
  );
}
