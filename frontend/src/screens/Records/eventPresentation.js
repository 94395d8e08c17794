export const CATEGORY_ICONS = {
  observation: 'eye-outline',
  treatment: 'flask-outline',
  harvest: 'basket-outline',
  other: 'document-text-outline',
};

export const SOURCE_ICONS = {
  sensor: 'hardware-chip-outline',
  machine: 'cog-outline',
  weather: 'partly-sunny-outline',
};

export const getEventIcon = ({ source, category }) =>
  SOURCE_ICONS[source] ?? CATEGORY_ICONS[category];

export const getEventTitle = (t, { source, category }) =>
  t(source === 'user' ? `records.categories.${category}` : `records.eventTitles.${source}`);

export const joinParts = (parts) => parts.filter(Boolean).join(' · ');

export const formatWeighing = (t, { formatQuantity }, { massTonnes, moisturePct }) =>
  joinParts([
    formatQuantity(massTonnes, 't', 3),
    moisturePct && t('operations.withMoisture', { moisture: formatQuantity(moisturePct, '%') }),
  ]);

/** One or two lines that say what happened, for a list. */
export function getEventSummary(t, { formatNumber, formatQuantity }, event) {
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
      t('records.event.rowCount', { count: rowsOk, rows: formatNumber(rowsOk) }),
    ]);
  }
  return joinParts([
    treatment?.product,
    harvest && formatWeighing(t, { formatQuantity }, harvest),
    text,
  ]);
}
