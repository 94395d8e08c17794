export const MAX_ACCURACY_M = 20;

export function isAccurateFix(fix) {
  return fix.accuracyM <= MAX_ACCURACY_M;
}
