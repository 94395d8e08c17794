import { createFileName, resolveReadingSelection } from '@barazda/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetricCatalog } from '../readings/useMetricCatalog';

export const WHOLE_FARM = '';

/** The choices of the Export screen, and the `request` they describe: null while it is incomplete. */
export function useExportForm(fields, { fieldId = WHOLE_FARM, exportType, selection } = {}) {
  const { t } = useTranslation();
  const todayKey = lightFormat(Date.now(), 'yyyy-MM-dd');
  const year = todayKey.slice(0, 4);
  const [values, setValues] = useState({
    fieldId,
    exportType: exportType ?? (selection ? 'cellValues' : 'sprayDiary'),
    firstDayKey: `${year}-01-01`,
    lastDayKey: `${year}-12-31`,
    readingFormat: 'csv',
    selection,
  });

  const field = fields.length === 1 ? fields[0] : fields.find(({ id }) => id === values.fieldId);
  const needsCatalog = Boolean(field) && values.exportType === 'cellValues';
  const catalogState = useMetricCatalog(field ?? fields[0], { isEnabled: needsCatalog });
  const { catalog } = catalogState;
  const resolveSelection = (candidate) =>
    resolveReadingSelection(catalog, candidate, field.timeZone);
  const cellChoice = needsCatalog
    ? (resolveSelection(values.selection ?? {}) ?? resolveSelection({ source: catalog[0]?.source }))
    : null;

  const dayRanges = { sprayDiary: values, cellValues: cellChoice?.period };
  const { firstDayKey = todayKey, lastDayKey = todayKey } = dayRanges[values.exportType] ?? {};
  const isComplete =
    values.exportType === 'cellValues' ? cellChoice !== null : firstDayKey <= lastDayKey;
  const request = {
    ...values,
    fields: field ? [field] : fields,
    metric: cellChoice?.metric,
    period: cellChoice?.period,
    baseName: createFileName(
      field?.name ?? t('common.appName'),
      t(`exports.types.${values.exportType}.title`),
      cellChoice?.metric.name ?? '',
      ...new Set([firstDayKey, lastDayKey]),
    ),
  };

  return {
    values,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    field,
    catalogState,
    cellChoice,
    request: isComplete ? request : null,
  };
}
