/** Percentages by mass of N, P₂O₅ and K₂O, as a fertiliser's label states them. */
export const NUTRIENT_KEYS = ['nitrogenPct', 'phosphatePct', 'potashPct'];

const DOSE_KEYS = ['product', 'dose', 'doseUnit'];
const COMMON_KEYS = ['areaHa', 'crop', 'eppoCode', 'operator'];

/** By job type: its entries' `category`, and the keys of `treatment` and of a product that apply. */
export const JOB_TYPES = {
  spraying: {
    category: 'treatment',
    keys: [...COMMON_KEYS, 'growthStage', 'target', 'waterLPerHa', 'preHarvestDays'],
    productKeys: [...DOSE_KEYS, 'authorisationNumber'],
  },
  fertilising: {
    category: 'treatment',
    keys: [...COMMON_KEYS, 'growthStage'],
    productKeys: [...DOSE_KEYS, ...NUTRIENT_KEYS, 'densityKgPerL'],
  },
  // Its one product is the seed, named by its variety.
  sowing: { category: 'other', keys: [...COMMON_KEYS, 'seedsPerHa'], productKeys: DOSE_KEYS },
  tillage: { category: 'other', keys: COMMON_KEYS, productKeys: [] },
};

/** The job type of an entry or a plan, if it has one. A treatment that names none is a spraying. */
export function getJobType({ category, treatment }) {
  const jobType = treatment?.jobType;
  if (jobType && JOB_TYPES[jobType]?.category === category) return jobType;
  return category === 'treatment' ? 'spraying' : undefined;
}

/** The translation key that names an entry or a plan: its job type if it states one, else its category. */
export function getEntryTitleKey(record) {
  const jobType = record.treatment?.jobType && getJobType(record);
  return jobType ? `jobs.types.${jobType}` : `records.categories.${record.category}`;
}
