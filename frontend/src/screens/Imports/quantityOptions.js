import { MOISTURE_BASES, QUANTITIES, fitsQuantityUnit } from '@barazda/core';

export const getQuantityOptionValue = ({ quantityId, moistureBasis }) =>
  [quantityId, moistureBasis].join();

/** What a column in `unit` can be, as picker options that carry their `meaning`. */
export function listQuantityOptions({ t, i18n }, { unit = '', isCategorical = false }) {
  const createOption = (label, quantityId, moistureBasis = null) => {
    const meaning = { quantityId, moistureBasis };
    return { label, meaning, value: getQuantityOptionValue(meaning) };
  };
  const quantities = QUANTITIES.filter(
    (quantity) => quantity.isCategorical === isCategorical && fitsQuantityUnit(quantity, unit),
  );
  return [
    createOption(t('mapping.metrics.otherQuantity'), null),
    ...quantities.flatMap(({ id, names }) =>
      id === 'yield'
        ? MOISTURE_BASES.map((basis) =>
            createOption(t(`mapping.metrics.yields.${basis}`), id, basis),
          )
        : createOption(names[i18n.language], id),
    ),
  ];
}
