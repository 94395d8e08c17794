import { greatest } from 'd3-array';
import { array, number, object, string } from 'yup';
import { mergeQueuedRecords } from '../records/recordEdits.js';
import { isHarvestYear } from '../seasons/seasonRecords.js';
import { getDisplayConversion } from '../units/index.js';

/*
 * `prices` is a Map of one owner's price records by id. An id is made of the harvest year, the
 * field if the record is an override, and the crop, so devices that enter the same price without
 * seeing each other edit one record. The record whose id is the year alone holds the `currency`.
 */

const MAX_AMOUNT = 1e9;

/** By ISO 4217 code. */
export const CURRENCY_SYMBOLS = {
  HUF: 'Ft',
  EUR: '€',
  USD: '$',
  GBP: '£',
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'C$',
  CHF: 'Fr.',
  CZK: 'Kč',
  DKK: 'kr.',
  PLN: 'zł',
  RON: 'lei',
  RSD: 'din.',
  SEK: 'kr',
  UAH: 'грн',
};

const amountSchema = number()
  .typeError('moneyAmountInvalid')
  .min(0, 'moneyAmountInvalid')
  .max(MAX_AMOUNT, 'moneyAmountInvalid');

export const priceRecordSchema = object({
  pricePerTonne: amountSchema,
  costPerHa: amountSchema,
  currency: string().oneOf(Object.keys(CURRENCY_SYMBOLS), 'recordInvalid'),
});

export const priceFormSchema = object({ amounts: array(priceRecordSchema) });

export const getPriceId = ({ harvestYear, fieldId = '', cropKey }) =>
  cropKey === undefined ? String(harvestYear) : `${harvestYear}:${fieldId}:${cropKey}`;

/** Returns `{ harvestYear, fieldId }`, or null if `priceId` is not a price record's id. */
export function parsePriceId(priceId) {
  const [, year, fieldId] = /^(\d{4})(?::([\w-]{1,128})?:.{0,200})?$/.exec(priceId) ?? [];
  const harvestYear = Number(year);
  return isHarvestYear(harvestYear) ? { harvestYear, fieldId } : null;
}

/** The records of `priceLists` with the pending prices of `queueItems`. A refused one is left out. */
export const mergeQueuedPrices = (priceLists, queueItems) =>
  mergeQueuedRecords(
    priceLists.flatMap(({ records }) => records),
    queueItems.filter(
      ({ collectionName, status }) => collectionName === 'prices' && status === 'pending',
    ),
  );

export const indexPrices = (records) => new Map(records.map((record) => [record.id, record]));

/** The version that an edit of `priceId` starts from: its record, or an empty one. */
export const getPriceRecord = (prices, priceId) =>
  prices.get(priceId) ?? { id: priceId, updatedAt: 0, deleted: false };

/** The year's currency, or else the latest year's, or else the usual one for the user's settings. */
export function findCurrency(prices, harvestYear, { language, unitSystem }) {
  const record =
    prices.get(getPriceId({ harvestYear })) ??
    greatest(prices.values(), ({ id, currency }) => currency && id);
  if (record?.currency) return record.currency;
  if (unitSystem === 'imperial') return 'USD';
  return language === 'hu' ? 'HUF' : 'EUR';
}

/** The units of a year's money, and the conversion of an amount per hectare to `perAreaUnit`. */
export function getMoneyUnits(prices, harvestYear, localization) {
  const symbol = CURRENCY_SYMBOLS[findCurrency(prices, harvestYear, localization)];
  const { unit, invert } = getDisplayConversion('ha', localization.unitSystem);
  return { symbol, perAreaUnit: `${symbol}/${unit}`, convertPerArea: invert };
}

/**
 * The `{ pricePerTonne, costPerHa }` of a crop on a field, each the field's own or else the farm's.
 * Null unless both are known, since revenue alone would pass for a margin.
 */
function findPrice(prices, { harvestYear, fieldId, cropKey }) {
  const override = prices.get(getPriceId({ harvestYear, fieldId, cropKey }));
  const cropPrice = prices.get(getPriceId({ harvestYear, cropKey }));
  const pricePerTonne = override?.pricePerTonne ?? cropPrice?.pricePerTonne;
  const costPerHa = override?.costPerHa ?? cropPrice?.costPerHa;
  return pricePerTonne >= 0 && costPerHa >= 0 ? { pricePerTonne, costPerHa } : null;
}

export const computeMarginPerHa = ({ pricePerTonne, costPerHa }, yieldTonnesPerHa) =>
  yieldTonnesPerHa * pricePerTonne - costPerHa;

/** A season's `result` with its `price`, and with `marginPerHa` and `margin` if it has one. */
export function addMargin(result, prices) {
  const price = findPrice(prices, result);
  if (!price) return { ...result, price };
  const marginPerHa = computeMarginPerHa(price, result.yieldTonnesPerHa);
  return { ...result, price, marginPerHa, margin: marginPerHa * result.areaHa };
}
