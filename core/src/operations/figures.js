import { greatest, groups, sort, sum } from 'd3-array';

/** A wetter crop is forage, which is not traded at the standard moisture of its grain. */
export const MAX_GRAIN_MOISTURE_PCT = 45;

/** An uncalibrated monitor is rarely further off, so a load is missing or entered twice. */
const MAX_MONITOR_ERROR = 0.25;

const sumAmounts = (parts) => sum(parts, ({ amount }) => amount);

export function computeMeanMoisture(parts) {
  const testedParts = parts.filter(({ moisturePct }) => moisturePct > 0);
  return (
    sum(testedParts, (part) => part.amount * part.moisturePct) / sumAmounts(testedParts) || null
  );
}

const canShrink = (moisturePct, standardPct) =>
  moisturePct > 0 &&
  standardPct > 0 &&
  (moisturePct < MAX_GRAIN_MOISTURE_PCT || standardPct >= MAX_GRAIN_MOISTURE_PCT);

/** Gives a part its `wetAmount`, and its `amount` at standard moisture. Drier grain gains nothing. */
function shrinkPart(part, { standardMoisturePct, bushelWeightLb }) {
  const factor = canShrink(part.moisturePct, standardMoisturePct)
    ? Math.min(1, (100 - part.moisturePct) / (100 - standardMoisturePct))
    : 1;
  const amount = part.amount * (bushelWeightLb / part.bushelWeightLb || 1);
  return part.isAtStandardMoisture
    ? { ...part, amount, wetAmount: amount / factor }
    : { ...part, amount: amount * factor, wetAmount: amount };
}

function sumParts(parts) {
  if (parts.length === 0) return null;
  return {
    amount: sumAmounts(parts),
    wetAmount: sum(parts, ({ wetAmount }) => wetAmount),
    moisturePct: computeMeanMoisture(parts.map((part) => ({ ...part, amount: part.wetAmount }))),
  };
}

/** The label of `role` that has the largest amount among `parts`, or null. */
export function findMainLabel(parts, role) {
  const labelGroups = groups(parts, (part) => part[role]).filter(([label]) => label);
  return greatest(labelGroups, ([, labelParts]) => sumAmounts(labelParts))?.[0] ?? null;
}

/**
 * The figures of an operation: `amount`, `areaHa` and `rate`, with the steps that lead to them.
 * For a harvest these are its mass at standard moisture, its harvested area and its yield.
 *
 * @param operation From `summarizeOperation`, or `{ parts: [], coveredAreaHa }` without a monitor.
 * @param {object} [inputs]
 * @param {{ standardMoisturePct?: number, bushelWeightLb?: number }} [inputs.crop]
 * @param {{ massTonnes: number, moisturePct?: number }[]} [inputs.weighings] Replace the machine's mass.
 */
export function computeFigures(
  { parts: measuredParts, coveredAreaHa },
  { crop, weighings = [] } = {},
) {
  const parts = measuredParts.map((part) => shrinkPart(part, crop ?? {}));
  const measured = sumParts(parts);
  const weighed = sumParts(
    weighings.map(({ massTonnes, moisturePct }) =>
      shrinkPart({ amount: massTonnes, moisturePct }, crop ?? {}),
    ),
  );
  const { amount, wetAmount, moisturePct } = weighed ?? measured;
  const workedAreaHa = sum(parts, (part) => part.areaHa) || coveredAreaHa;
  const areaHa = Math.min(workedAreaHa, coveredAreaHa);

  const listShares = (getName) => {
    const shares = groups(parts, getName).map(([name, namedParts]) => {
      const share = {
        name: name ?? null,
        amount: (sumAmounts(namedParts) * amount) / measured.amount || 0,
        areaHa: (sum(namedParts, (part) => part.areaHa) * areaHa) / workedAreaHa,
        moisturePct: computeMeanMoisture(namedParts),
      };
      return { ...share, rate: share.areaHa > 0 ? share.amount / share.areaHa : null };
    });
    return shares.some(({ name }) => name) ? sort(shares, (share) => -share.amount) : [];
  };
  return {
    amount,
    wetAmount,
    areaHa,
    workedAreaHa,
    rate: amount / areaHa,
    moisturePct: moisturePct ?? measured?.moisturePct ?? null,
    standardMoisturePct: canShrink(moisturePct, crop?.standardMoisturePct)
      ? crop.standardMoisturePct
      : null,
    isEstimate: !weighed && parts.some(({ origin }) => origin === 'estimate'),
    measured: measured && {
      ...measured,
      rate: measured.wetAmount / workedAreaHa,
      origin: findMainLabel(parts, 'origin'),
    },
    weighed,
    hasWeighingMismatch: Math.abs(weighed?.wetAmount / measured?.wetAmount - 1) > MAX_MONITOR_ERROR,
    varieties: listShares(({ variety }) => variety),
    products: listShares(({ product }) => product),
    machines: listShares(({ machine, fileName }) => machine ?? fileName),
  };
}
