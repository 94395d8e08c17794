import { MAX_PARCEL_ID_LENGTH } from '@barazda/core';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';

/** The field's block and parcel id. A phone keeps them in a sheet, to leave the height to the map. */
export default function ParcelIdFields({ isWide }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(useRoute().params?.focus === 'parcelIds');
  const inputs = ['blockId', 'parcelId'].map((name) => (
    <FormTextField
      key={name}
      name={name}
      label={t(`exports.columns.${name}`)}
      hint={t(`jobs.parcel.hints.${name}`)}
      maxLength={MAX_PARCEL_ID_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  ));
  if (isWide) return inputs;

  return (
    <>
      <IconButton
        icon="pricetag-outline"
        variant="tinted"
        label={t('jobs.parcel.title')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet isOpen={isOpen} title={t('jobs.parcel.title')} onClose={() => setIsOpen(false)}>
        {inputs}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

// Level with the inputs beside it, below their labels.
const styles = StyleSheet.create({ button: { marginTop: 27 } });
