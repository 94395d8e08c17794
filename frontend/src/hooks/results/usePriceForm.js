import {
  CURRENCY_SYMBOLS,
  findCurrency,
  getDisplayConversion,
  getPriceId,
  getPriceRecord,
  priceFormSchema,
} from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { savePrice } from '../../services/results/priceLists';
import { useOutcomeReport } from '../records/useRecordActions';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';

export const AMOUNT_KEYS = ['pricePerTonne', 'costPerHa'];

const mapAmounts = (getValue) => Object.fromEntries(AMOUNT_KEYS.map((key) => [key, getValue(key)]));

/** To cents, or finer for a price per bushel, which is quoted in quarters of a cent. */
const roundAmount = (amount) => Number(amount.toFixed(amount < 100 ? 4 : 2));

/** An amount per unit converts the opposite way to its unit. */
export const getAmountConversions = (unitSystem, bushelWeightLb) => ({
  pricePerTonne: getDisplayConversion('t', unitSystem, bushelWeightLb),
  costPerHa: getDisplayConversion('ha', unitSystem),
});

function createRow(subject, base, unitSystem) {
  const conversions = getAmountConversions(unitSystem, subject.bushelWeightLb);
  const initialAmounts = mapAmounts(
    (key) => base[key] && roundAmount(conversions[key].invert(base[key])),
  );
  return {
    ...subject,
    base,
    initialAmounts,
    getUnit: (key, currency) => `${CURRENCY_SYMBOLS[currency]}/${conversions[key].unit}`,
    createContent: (amounts) =>
      mapAmounts((key) =>
        amounts[key] === initialAmounts[key]
          ? base[key]
          : amounts[key] && conversions[key].convert(amounts[key]),
      ),
  };
}

/**
 * A form of the year's currency and one row for each of `subjects`: `{ cropKey, cropName, field? }`.
 * It edits the records as they were when it opened, and saves only what the user changed.
 */
export function usePriceForm({ prices, harvestYear, subjects, timeZone }) {
  const session = useSession();
  const navigation = useNavigation();
  const reportOutcome = useOutcomeReport();
  const { locale: language, unitSystem } = usePreferences();
  const [{ rows, currencyRecord, currency }] = useState(() => ({
    rows: subjects.map((subject) => {
      const priceId = getPriceId({ ...subject, harvestYear, fieldId: subject.field?.id });
      return createRow(subject, getPriceRecord(prices, priceId), unitSystem);
    }),
    currencyRecord: getPriceRecord(prices, getPriceId({ harvestYear })),
    currency: findCurrency(prices, harvestYear, { language, unitSystem }),
  }));

  async function saveValues(values) {
    const edits = [
      { base: currencyRecord, content: { currency: values.currency }, name: String(harvestYear) },
      ...rows.map(({ base, createContent, cropName, field }, index) => ({
        base,
        content: createContent(values.amounts[index]),
        name: [field?.name, cropName, harvestYear].filter(Boolean).join(' · '),
      })),
    ];
    const items = await Promise.all(edits.map((edit) => savePrice(session, { ...edit, timeZone })));
    if (items.some(Boolean)) reportOutcome(items.filter(Boolean));
  }

  const form = useFormik({
    initialValues: { currency, amounts: rows.map(({ initialAmounts }) => initialAmounts) },
    validationSchema: priceFormSchema,
    async onSubmit(values, { setStatus }) {
      try {
        await saveValues(values);
        allowLeave();
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        setStatus(error);
      }
    },
  });
  const allowLeave = useDiscardGuard(form.dirty);
  return { form, rows };
}
