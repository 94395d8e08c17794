import {
  NO_DATA_CLASS,
  REPORT_LIMITS,
  REPORT_NO_DATA_CHARACTER,
  getDisplayConversion,
  listProducts,
  listSeasons,
} from '@barazda/core';
import { max } from 'd3-array';
import { formatResult } from '../../utils/formatResult';

const TITLE_ROW_COUNT = 2;

const limitLength = (text) => (text ?? '').slice(0, REPORT_LIMITS.textLength);
const joinTexts = (texts) => limitLength(texts.filter(Boolean).join(' · '));

/** A table of at most `maxRowCount` rows, whose last row counts those that do not fit. */
function createTable({ translate }, title, rows, maxRowCount) {
  const count = rows.length - maxRowCount + 1;
  const fittedRows =
    count > 1
      ? [...rows.slice(0, maxRowCount - 1), [translate('results.report.moreRows', { count })]]
      : rows;
  return {
    title: limitLength(title),
    rows: rows.length > 0 ? fittedRows : [[translate('results.report.none')]],
  };
}

function formatMap({ formatters: { formatNumber } }, layer) {
  const { label, unit, values, classIndexes, scale, operation } = layer;
  const formatClass = (index) => (index === NO_DATA_CLASS ? REPORT_NO_DATA_CHARACTER : index);
  return {
    title: joinTexts([operation?.cropName, unit ? `${label} (${unit})` : label]),
    classes: Array.from(classIndexes, formatClass).join(''),
    colors: scale.colors,
    labels:
      scale.breaks.length > 0
        ? scale.breaks.map((value) => formatNumber(value, 8))
        : [formatNumber(values.find(Number.isFinite))],
  };
}

function listMoneyRows(
  { translate, unitSystem, formatters: { formatValue }, moneyUnits },
  result,
  texts,
) {
  const { symbol, perAreaUnit, convertPerArea } = moneyUnits;
  const { unit, invert } = getDisplayConversion('t', unitSystem, result.bushelWeightLb);
  const { pricePerTonne, costPerHa } = result.price;
  return [
    [translate('results.report.price'), formatValue(invert(pricePerTonne), `${symbol}/${unit}`, 2)],
    [translate('results.report.cost'), formatValue(convertPerArea(costPerHa), perAreaUnit, 2)],
    ...['marginPerHa', 'margin'].map((key) => [translate(`results.columns.${key}`), texts[key]]),
  ];
}

function listHarvestRows(settings, result) {
  const { translate, formatters, moneyUnits } = settings;
  const { operations } = result;
  const texts = formatResult(result, moneyUnits, formatters);
  const dayKeys = new Set([operations[0].firstDayKey, operations.at(-1).lastDayKey]);
  const moistures = operations.map(({ moisturePct }) => moisturePct).filter(Boolean);
  return [
    [
      translate('operations.types.harvest'),
      [...dayKeys].map(formatters.formatShortDay).join(' – '),
    ],
    [translate('results.columns.variety'), limitLength(result.variety)],
    ...['massTonnes', 'yieldTonnesPerHa', 'areaHa'].map((key) => [
      translate(`results.columns.${key}`),
      texts[key],
    ]),
    [
      translate('results.report.moisture'),
      joinTexts(moistures.map((moisturePct) => formatters.formatValue(moisturePct, '%', 1))),
    ],
    ...(result.price ? listMoneyRows(settings, result, texts) : []),
  ].filter(([, text]) => text);
}

/** The title has the latest sampling's date, and an older value has its year. */
function describeSoil({ translate, language, formatters }, soilLayers) {
  const latestDayKey = max(soilLayers, ({ period }) => period.lastDayKey);
  const rows = soilLayers.map(({ quantity, mean, unit, period: { lastDayKey } }) => [
    quantity.names[language],
    formatters.formatValue(mean, unit) +
      (lastDayKey === latestDayKey ? '' : ` (${lastDayKey.slice(0, 4)})`),
  ]);
  return [
    joinTexts([
      translate('results.report.soil'),
      latestDayKey && formatters.formatDay(latestDayKey),
    ]),
    rows,
  ];
}

/** Each section leaves room for a title and a row of those after it. */
function formatSections(settings, { results, soilLayers }) {
  const harvestTitle = settings.translate('operations.types.harvest');
  const harvests = results.map((result) => [
    result.cropName ?? harvestTitle,
    listHarvestRows(settings, result),
  ]);
  const sections = [
    ...(harvests.length > 0 ? harvests : [[harvestTitle, []]]),
    describeSoil(settings, soilLayers),
  ];
  let spareRowCount = REPORT_LIMITS.sectionRowCount - sections.length * (TITLE_ROW_COUNT + 1);
  return sections.map(([title, rows]) => {
    const table = createTable(settings, title, rows, spareRowCount + 1);
    spareRowCount -= table.rows.length - 1;
    return table;
  });
}

function formatJobRow({ translate, formatters }, { dayKey, operationType, entry, period }) {
  const { formatArea, formatDay, formatValue } = formatters;
  if (period) {
    const description = joinTexts([period.productName, translate('results.report.machineLog')]);
    return [formatDay(dayKey), translate(`operations.types.${operationType}`), description];
  }
  const { treatment, text = '' } = entry;
  const formatProduct = ({ product, dose, doseUnit }) =>
    [product, dose && formatValue(dose, doseUnit, 4)].filter(Boolean).join(' ');
  const description = [
    operationType === 'sowing' && treatment.crop,
    ...listProducts(treatment).map(formatProduct),
  ];
  return [
    formatDay(dayKey),
    translate(`jobs.types.${operationType}`),
    description.filter(Boolean).join(' · ') || text,
    treatment?.areaHa ? formatArea(treatment.areaHa) : '',
  ];
}

/**
 * A result of `loadFieldReport` as a page of `reportSchema`.
 *
 * @param settings `{ translate, language, unitSystem, formatters, moneyUnits, harvestYear }`
 */
export function formatReportPage(settings, field, report) {
  const { translate, formatters, harvestYear } = settings;
  const rotationRows = listSeasons(field)
    .filter((season) => season.harvestYear <= harvestYear)
    .map((season) => [String(season.harvestYear), joinTexts([season.crop, season.variety])])
    .slice(-REPORT_LIMITS.rotationRowCount)
    .reverse();
  const jobRows = report.jobs.map((job) => formatJobRow(settings, job));
  return {
    fieldId: field.id,
    subtitle: joinTexts([
      translate('seasons.year.label', { harvestYear }),
      formatters.formatArea(field.areaHa),
    ]),
    ...(report.mapLayer && { map: formatMap(settings, report.mapLayer) }),
    rotation: createTable(
      settings,
      translate('seasons.rotation.title'),
      rotationRows,
      REPORT_LIMITS.rotationRowCount,
    ),
    sections: formatSections(settings, report),
    jobs: createTable(
      settings,
      translate('results.report.jobs'),
      jobRows,
      REPORT_LIMITS.jobRowCount,
    ),
  };
}
