import { DOSE_UNITS, getDisplayConversion } from '@barazda/core';

const AREA_FRACTION_DIGITS = 2;

/** Two decimals in the user's area unit, or two significant digits of a smaller area. */
export function convertAreaToInput(areaHa, unitSystem) {
  if (areaHa === undefined) return undefined;
  const area = getDisplayConversion('ha', unitSystem).convert(areaHa);
  return Number(area < 0.1 ? area.toPrecision(2) : area.toFixed(AREA_FRACTION_DIGITS));
}

/** The Formik values of a treatment, with `areaHa` in the user's area unit. */
export function createTreatmentFormValues(treatment, { unitSystem }) {
  const area =
    unitSystem === 'metric' ? treatment?.areaHa : convertAreaToInput(treatment?.areaHa, unitSystem);
  return {
    product: treatment?.product ?? '',
    authorisationNumber: treatment?.authorisationNumber ?? '',
    dose: treatment?.dose,
    doseUnit: treatment?.doseUnit ?? DOSE_UNITS[unitSystem][0],
    areaHa: area,
    crop: treatment?.crop ?? '',
    eppoCode: treatment?.eppoCode ?? '',
    growthStage: treatment?.growthStage ?? '',
    unitSystem,
    storedArea: { area, areaHa: treatment?.areaHa },
    // Until the user types in them, these follow the field and the linked marker.
    isAreaAutomatic: !treatment,
    isCropAutomatic: !treatment,
  };
}

function parseAreaHa({ areaHa: area, storedArea, unitSystem }) {
  // An unchanged area keeps the stored value, which a round trip through acres would alter.
  if (area === storedArea.area) return storedArea.areaHa;
  return area && Number(getDisplayConversion('ha', unitSystem).invert(area).toPrecision(7));
}

/** The treatment to validate and store, with NaN for an invalid number; undefined if it is empty. */
export function parseTreatmentFormValues(values) {
  const { dose } = values;
  const entries = Object.entries({
    product: values.product.trim(),
    authorisationNumber: values.authorisationNumber.trim(),
    dose,
    doseUnit: dose === undefined ? undefined : values.doseUnit,
    areaHa: parseAreaHa(values),
    crop: values.crop.trim(),
    eppoCode: values.eppoCode.trim().toUpperCase(),
    growthStage: values.growthStage.trim(),
  }).filter(([, value]) => value !== undefined && value !== '');
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
