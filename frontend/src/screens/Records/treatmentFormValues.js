import { DOSE_UNITS, getDisplayConversion, parseDecimalInput } from '@barazda/core';

const DECIMAL_MARKS = { en: '.', hu: ',' };
/** "1,500" in English could be 1500 or 1.5, and a wrong guess is a thousandfold dose. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const AREA_FRACTION_DIGITS = 2;

function formatNumberInput(value, locale) {
  return value === undefined ? '' : String(value).replace('.', DECIMAL_MARKS[locale]);
}

function parseNumberInput(text, locale) {
  if (text.trim() === '') return undefined;
  const separator = AMBIGUOUS_NUMBER_PATTERN.exec(text.trim())?.[1];
  return separator && separator !== DECIMAL_MARKS[locale] ? NaN : parseDecimalInput(text);
}

/** Two decimals in the user's area unit, or two significant digits of a smaller area. */
export function formatAreaInput(areaHa, { locale, unitSystem }) {
  if (areaHa === undefined) return '';
  const area = getDisplayConversion('ha', unitSystem).convert(areaHa);
  return formatNumberInput(
    Number(area < 0.1 ? area.toPrecision(2) : area.toFixed(AREA_FRACTION_DIGITS)),
    locale,
  );
}

/** The Formik values of a treatment: its keys as text, with `areaHa` in the user's area unit. */
export function createTreatmentFormValues(treatment, { locale, unitSystem }) {
  const preferences = { locale, unitSystem };
  const areaText =
    unitSystem === 'metric'
      ? formatNumberInput(treatment?.areaHa, locale)
      : formatAreaInput(treatment?.areaHa, preferences);
  return {
    product: treatment?.product ?? '',
    authorisationNumber: treatment?.authorisationNumber ?? '',
    dose: formatNumberInput(treatment?.dose, locale),
    doseUnit: treatment?.doseUnit ?? DOSE_UNITS[unitSystem][0],
    areaHa: areaText,
    crop: treatment?.crop ?? '',
    eppoCode: treatment?.eppoCode ?? '',
    growthStage: treatment?.growthStage ?? '',
    preferences,
    storedArea: { text: areaText, areaHa: treatment?.areaHa },
    // Until the user types in them, these follow the field and the linked marker.
    isAreaAutomatic: !treatment,
    isCropAutomatic: !treatment,
  };
}

function parseAreaHa({ areaHa: text, storedArea, preferences: { locale, unitSystem } }) {
  // An unchanged text keeps the stored value, which a round trip through acres would alter.
  if (text === storedArea.text) return storedArea.areaHa;
  const area = parseNumberInput(text, locale);
  return area && Number(getDisplayConversion('ha', unitSystem).invert(area).toPrecision(7));
}

/** The treatment to validate and store, with NaN for an invalid number; undefined if it is empty. */
export function parseTreatmentFormValues(values) {
  const dose = parseNumberInput(values.dose, values.preferences.locale);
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
