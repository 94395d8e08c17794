import { createFileName, resolveLayer } from '@barazda/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayerContext } from '../layers/useLayerContext';

export const WHOLE_FARM = '';

/** The choices of the Export screen, and the `request` they describe: null while it is incomplete. */
export function useExportForm(fields, { fieldId = WHOLE_FARM, exportType, ...selection } = {}) {
  const { t } = useTranslation();
  const todayKey = lightFormat(Date.now(), 'yyyy-MM-dd');
  const year = todayKey.slice(0, 4);
  const [values, setValues] = useState({
    fieldId,
    exportType: exportType ?? (selection.source ? 'cellValues' : 'sprayDiary'),
    firstDayKey: `${year}-01-01`,
    lastDayKey: `${year}-12-31`,
    readingFormat: 'csv',
    selection,
  });

  const field = fields.length === 1 ? fields[0] : fields.find(({ id }) => id === values.fieldId);
  const needsLayer = Boolean(field) && values.exportType === 'cellValues';
  const layerInputs = useLayerContext(field ?? fields[0], needsLayer ? undefined : []);
  const { context } = layerInputs;
  const cellChoice = needsLayer
    ? (resolveLayer(context, values.selection) ?? resolveLayer(context, {}))
    : null;

  const dayRanges = { sprayDiary: values, cellValues: cellChoice?.period };
  const { firstDayKey = todayKey, lastDayKey = todayKey } = dayRanges[values.exportType] ?? {};
  const isComplete =
    values.exportType === 'cellValues' ? cellChoice !== null : firstDayKey <= lastDayKey;
  const request = {
    ...values,
    fields: field ? [field] : fields,
    layerContext: context,
    selection: cellChoice?.selection,
    baseName: createFileName(
      field?.name ?? t('common.appName'),
      t(`exports.types.${values.exportType}.title`),
      cellChoice?.metric.label ?? '',
      ...new Set([firstDayKey, lastDayKey]),
    ),
  };

  return {
    values,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    field,
    layerInputs,
    cellChoice,
    request: isComplete ? request : null,
  };
}
