export function formatLayerTitle({ label, unit }) {
  return unit ? `${label} (${unit})` : label;
}
