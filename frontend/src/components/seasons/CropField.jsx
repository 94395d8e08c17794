import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../FormTextField';
import IconButton from '../IconButton';
import CropSheet from './CropSheet';

/** Free text or a crop from the list, for the Formik value `name`. */
export default function CropField({ name, onChangeText }) {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField(name);
  const [isListOpen, setIsListOpen] = useState(false);
  const changeCrop = onChangeText ?? ((crop) => setValue(crop));

  return (
    <>
      <FormTextField
        name={name}
        label={t('seasons.crop')}
        onChangeText={changeCrop}
        trailing={
          <IconButton
            icon="list"
            label={t('seasons.picker.open')}
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      <CropSheet
        isOpen={isListOpen}
        crop={value}
        onSelect={changeCrop}
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}
