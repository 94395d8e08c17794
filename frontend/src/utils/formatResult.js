/** The texts of a season's result or of a total, by key. `formatters` is from `createFormatters`. */
export function formatResult(result, moneyUnits, formatters) {
  const { formatArea, formatQuantity, formatValue } = formatters;
  const { massTonnes, bushelWeightLb, isEstimate } = result;
  const mass = formatQuantity(
    massTonnes,
    't',
    formatters.countTotalDigits(massTonnes, 't', bushelWeightLb),
    bushelWeightLb,
  );
  return {
    areaHa: formatArea(result.areaHa),
    massTonnes: isEstimate ? `≈\u00A0${mass}` : mass,
    yieldTonnesPerHa: formatQuantity(result.yieldTonnesPerHa, 't/ha', undefined, bushelWeightLb),
    relativeYieldPct: formatValue(result.relativeYieldPct, '%', 0),
    marginPerHa: formatValue(
      moneyUnits.convertPerArea(result.marginPerHa),
      moneyUnits.perAreaUnit,
      0,
    ),
    margin: formatValue(result.margin, moneyUnits.symbol, 0),
  };
}
