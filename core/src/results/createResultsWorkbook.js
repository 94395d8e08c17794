import { CELL_FORMATS, createWorkbook } from '../exports/createWorkbook.js';
import { roundValue } from '../exports/sheetColumns.js';
import { getDisplayConversion } from '../units/index.js';

/**
 * An XLSX file of `computeFarmResults`: a sheet of fields, one of crops, and one that names any
 * `outdatedFields`. It has columns of money only if a result has a margin.
 */
export function createResultsWorkbook(farmResults, { translate, unitSystem }) {
  const { results, cropTotals, moneyUnits, outdatedFields } = farmResults;
  const getHeader = (key) => translate(`results.columns.${key}`);
  const createTextColumn = (key, getValue = (row) => row[key]) => ({
    header: getHeader(key),
    getValue,
    width: 26,
    format: CELL_FORMATS.wrappedText,
  });
  const createNumberColumn = (key, { unit, convert = Number } = {}, fractionDigits = 3) => ({
    header: unit ? `${getHeader(key)} (${unit})` : getHeader(key),
    getValue: (row) => roundValue(convert(row[key] ?? NaN), fractionDigits),
    width: 16,
  });

  const cropColumn = createTextColumn(
    'cropName',
    (row) => row.cropName ?? translate('seasons.noCrop'),
  );
  const harvestColumns = Object.entries({
    areaHa: 'ha',
    massTonnes: 't',
    yieldTonnesPerHa: 't/ha',
  }).map(([key, unit]) => createNumberColumn(key, getDisplayConversion(unit, unitSystem)));
  const { symbol, perAreaUnit, convertPerArea } = moneyUnits;
  const moneyColumns = results.some(({ price }) => price)
    ? [
        createNumberColumn('marginPerHa', { unit: perAreaUnit, convert: convertPerArea }, 2),
        createNumberColumn('margin', { unit: symbol }, 2),
      ]
    : [];
  const getNote = ({ isEstimate, isOutdated }) =>
    [
      isEstimate && translate('operations.estimate'),
      isOutdated && translate('results.outdated.label'),
    ]
      .filter(Boolean)
      .join(', ');

  const sheets = [
    {
      name: translate('results.byField'),
      rows: results,
      columns: [
        createTextColumn('fieldName'),
        cropColumn,
        createTextColumn('variety'),
        ...harvestColumns,
        createNumberColumn('relativeYieldPct', { unit: '%' }, 1),
        ...moneyColumns,
        ...(results.some(getNote) ? [createTextColumn('note', getNote)] : []),
      ],
    },
    {
      name: translate('results.byCrop'),
      rows: cropTotals,
      columns: [cropColumn, createNumberColumn('fieldCount'), ...harvestColumns, ...moneyColumns],
    },
    {
      name: translate('results.outdated.label'),
      rows: outdatedFields,
      columns: [createTextColumn('fieldName', ({ name }) => name)],
    },
  ];
  return createWorkbook(sheets.filter(({ rows }) => rows.length > 0));
}
