/** Why a row is left out of the map. A row with several reasons is listed under the first. */
export const REMOVAL_REASONS = [
  'outside',
  'notWorking',
  'turn',
  'passEnd',
  'speed',
  'partWidth',
  'outlier',
];

/** What a user can switch off: the reasons, and two corrections that remove nothing. */
export const CLEANING_RULES = [...REMOVAL_REASONS.slice(1), 'flowDelay', 'levelling'];

/** The bit of each reason in a point's `flags`. */
export const FLAGS = Object.fromEntries(
  REMOVAL_REASONS.map((reason, index) => [reason, 1 << index]),
);

export const OFF_CROP_FLAGS = FLAGS.outside | FLAGS.notWorking;
export const OFF_PASS_FLAGS = OFF_CROP_FLAGS | FLAGS.turn;
