import { getDisplayConversion } from '@barazda/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import NumberField from '../../components/NumberField';
import { getLinkAreaHa } from '../../hooks/records/entryLinks';
import {
  convertAreaToInput,
  exceedsArea,
  parseTreatmentFormValues,
} from '../../hooks/records/treatmentFormValues';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_AREA_FRACTION_DIGITS = 6;

/** A treatment's area. It is that of `link` until the user types another. */
export default function TreatedAreaField({ place, link, onChangeLink }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const [values, changeValues] = useTreatmentValues();
  const { unitSystem, isAreaAutomatic } = values;
  const { unit } = getDisplayConversion('ha', unitSystem);
  const linkAreaHa = useMemo(() => getLinkAreaHa(link, place), [link, place]);
  const linkArea = convertAreaToInput(linkAreaHa, unitSystem);
  const areaHa = parseTreatmentFormValues(values)?.areaHa;

  useEffect(() => {
    if (isAreaAutomatic) changeValues({ areaHa: linkArea });
  }, [changeValues, isAreaAutomatic, linkArea]);

  const describeArea = (key, describedAreaHa) =>
    t(`records.area.${key}`, {
      area: formatValue(
        convertAreaToInput(describedAreaHa, unitSystem),
        unit,
        MAX_AREA_FRACTION_DIGITS,
      ),
    });

  function renderWarning() {
    if (isAreaAutomatic) return null;
    if (exceedsArea(areaHa, place.field.areaHa, unitSystem)) {
      return <Banner tone="warning" message={describeArea('exceedsField', place.field.areaHa)} />;
    }
    if (!exceedsArea(areaHa, linkAreaHa, unitSystem)) return null;
    return (
      <Banner
        tone="warning"
        message={describeArea('exceedsLink', linkAreaHa)}
        actionLabel={t('records.area.linkWholeField')}
        onAction={() => onChangeLink({ type: 'field' })}
      />
    );
  }

  return (
    <>
      <NumberField
        name="treatment.areaHa"
        label={`${t('treatment.area')} (${unit})`}
        unit={unit}
        hint={linkAreaHa ? describeArea(`hints.${link.type}`, linkAreaHa) : undefined}
        onChangeValue={() => changeValues({ isAreaAutomatic: false })}
      />
      {renderWarning()}
    </>
  );
}
