/** A layer's label with its unit. The label of a metric with a namesake has the unit already. */
export function formatLayerTitle({ label, unit }, formatUnit) {
  return unit && !label.includes(`(${unit})`) ? `${label} (${formatUnit(unit)})` : label;
}
