const SIGNIFICANT_DIGIT_COUNT = 3;

/** A finding of `explainCell` as a sentence. The formatters convert to the user's units. */
export function formatFinding(translate, { formatDay, formatQuantity }, finding) {
  const { kind, profile, value, deviation, percent, count, harvestCount, category } = finding;
  const { label, productName, dayKey, isEstimate, unit, bushelWeightLb } = profile;
  const details = [productName, dayKey && formatDay(dayKey)].filter(Boolean).join(', ');
  const magnitude = Math.max(Math.abs(value), Math.abs(profile.mean)) || 1;
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;
  // An estimate has one digit less than a measurement.
  const digitCount = Math.max(0, SIGNIFICANT_DIGIT_COUNT - Number(isEstimate) - integerDigitCount);
  const formatAmount = (amount) =>
    formatQuantity(amount, unit, Math.min(8, digitCount), bushelWeightLb);
  const heightM = kind === 'hollow' ? value / 100 : deviation;
  return translate(`scouting.findings.${kind}`, {
    context: isEstimate ? 'estimate' : undefined,
    name: details ? `${label} (${details})` : label,
    value: formatAmount(value),
    mean: formatAmount(profile.mean),
    height: formatQuantity(heightM, 'm', 1),
    percent: formatQuantity(percent, '%', 0),
    matchCount: count,
    harvestCount,
    category,
  });
}
