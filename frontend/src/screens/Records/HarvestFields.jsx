import { getDisplayConversion } from '@barazda/core';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import NumberField from '../../components/NumberField';

export default function HarvestFields({ autoFocus }) {
  const { t } = useTranslation();
  const { unit } = getDisplayConversion('t', useFormikContext().values.harvest?.unitSystem);
  return (
    <>
      <NumberField
        name="harvest.massTonnes"
        unit={unit}
        autoFocus={autoFocus}
        label={`${t('operations.weighing.mass')} (${unit})`}
        hint={t('operations.weighing.massHint')}
      />
      <NumberField
        name="harvest.moisturePct"
        unit="%"
        label={`${t('operations.moisture')} (%)`}
        hint={t('operations.weighing.moistureHint')}
      />
    </>
  );
}
