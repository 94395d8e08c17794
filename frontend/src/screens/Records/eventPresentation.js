import {
  formatProductNames,
  getDisplayedSource,
  getEntryTitleKey,
  getJobType,
} from '@barazda/core';

export const CATEGORY_ICONS = {
  observation: 'eye-outline',
  treatment: 'flask-outline',
  harvest: 'basket-outline',
  other: 'document-text-outline',
};

export const SOURCE_ICONS = {
  sensor: 'hardware-chip-outline',
  machine: 'cog-outline',
  maps: 'layers-outline',
  weather: 'partly-sunny-outline',
};

export const JOB_ICONS = {
  spraying: CATEGORY_ICONS.treatment,
  fertilising: 'color-fill-outline',
  sowing: 'leaf-outline',
  tillage: 'reorder-four-outline',
};

/* These take an event or a plan, which has no `source`. */

export const getEventIcon = (event) =>
  SOURCE_ICONS[getDisplayedSource(event)] ??
  JOB_ICONS[getJobType(event)] ??
  CATEGORY_ICONS[event.category];

export function getEventTitle(t, event) {
  const source = getDisplayedSource(event);
  return t(source === 'user' ? getEntryTitleKey(event) : `records.eventTitles.${source}`);
}

export const joinParts = (parts) => parts.filter(Boolean).join(' · ');

export const formatWeighing = (t, formatters, { massTonnes, moisturePct }) =>
  joinParts([
    formatters.formatEnteredQuantity(massTonnes, 't'),
    moisturePct &&
      t('operations.withMoisture', { moisture: formatters.formatQuantity(moisturePct, '%') }),
  ]);

/** One or two lines that say what happened, for a list. */
export function getEventSummary(t, formatters, event) {
  const { formatNumber, formatQuantity } = formatters;
  const { weatherSummary, importSummary, treatment, harvest, text } = event;
  if (weatherSummary) {
    const { minTempC, maxTempC, precipMm } = weatherSummary;
    return t('records.event.weatherSummary', {
      minimum: formatQuantity(minTempC, '°C', 0),
      maximum: formatQuantity(maxTempC, '°C', 0),
      precipitation: formatQuantity(precipMm, 'mm', 2),
    });
  }
  if (importSummary) {
    const { fileName, rowsOk } = importSummary;
    return joinParts([
      fileName,
      !importSummary.source &&
        t('records.event.rowCount', { count: rowsOk, rows: formatNumber(rowsOk) }),
    ]);
  }
  return joinParts([
    getJobType(event) === 'sowing' && treatment.crop,
    formatProductNames(treatment),
    harvest && formatWeighing(t, formatters, harvest),
    text,
  ]);
}
