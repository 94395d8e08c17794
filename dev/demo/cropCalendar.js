// Days are 'MM-DD', as usual on the Great Hungarian Plain. Varieties and pesticides are fictitious.
import { encodeProducts } from '@barazda/core';

const definePesticide = (product, authorisationNumber, dose) => ({
  product,
  authorisationNumber,
  dose,
  doseUnit: 'l/ha',
});
const HERBICIDE = definePesticide('Demo herbicide', 'DEMO-1042', 0.8);
const INSECTICIDE = definePesticide('Demo insecticide', 'DEMO-2218', 0.15);
const FUNGICIDE = definePesticide('Demo fungicide', 'DEMO-3307', 1);

const defineTillage = (day, text) => ({ day, text, treatment: { jobType: 'tillage' } });

const defineNitrogen = (day, dose) => ({
  day,
  treatment: {
    jobType: 'fertilising',
    product: 'MAS 27%',
    dose,
    doseUnit: 'kg/ha',
    nitrogenPct: 27,
  },
});

const defineSpraying = (day, target, growthStage, products) => ({
  day,
  treatment: {
    jobType: 'spraying',
    ...encodeProducts(products),
    target,
    growthStage,
    waterLPerHa: 200,
    preHarvestDays: 35,
  },
});

/**
 * In the order of the rotation. `ndviByMonth` is that of average ground, and `price` is in forints.
 * A day later in the year than `harvestDay` lies in the year before the harvest.
 */
export const ROTATION = [
  {
    crop: 'Őszi búza',
    varieties: ['Demo W1', 'Demo W2'],
    sowingDay: '10-14',
    seedsPerHa: 4_500_000,
    harvestDay: '07-13',
    yieldTonnesPerHa: 6.3,
    moisturePct: 13,
    ndviByMonth: { 4: 0.7, 5: 0.84, 6: 0.6, 7: 0.24 },
    price: { pricePerTonne: 76_000, costPerHa: 380_000 },
    jobs: [
      defineNitrogen('02-26', 280),
      defineSpraying('05-14', 'Fusarium, cereal leaf beetle', '61', [FUNGICIDE, INSECTICIDE]),
    ],
  },
  {
    crop: 'Kukorica',
    varieties: ['Demo 350', 'Demo 410'],
    sowingDay: '04-19',
    seedsPerHa: 72_000,
    harvestDay: '10-06',
    yieldTonnesPerHa: 9.2,
    moisturePct: 17,
    ndviByMonth: { 4: 0.17, 5: 0.32, 6: 0.66, 7: 0.8 },
    price: { pricePerTonne: 72_000, costPerHa: 540_000 },
    jobs: [
      defineTillage('10-28', 'Ploughing'),
      defineNitrogen('04-08', 400),
      defineSpraying('05-11', 'Barnyard grass', '14', [HERBICIDE]),
      defineSpraying('07-08', 'Corn borer', '63', [INSECTICIDE]),
    ],
  },
  {
    crop: 'Napraforgó',
    varieties: ['Demo HO', 'Demo LO'],
    sowingDay: '04-11',
    seedsPerHa: 58_000,
    harvestDay: '09-08',
    yieldTonnesPerHa: 3,
    moisturePct: 8.5,
    ndviByMonth: { 4: 0.17, 5: 0.4, 6: 0.74, 7: 0.72 },
    price: { pricePerTonne: 178_000, costPerHa: 400_000 },
    jobs: [
      defineTillage('11-17', 'Subsoiling'),
      defineNitrogen('03-30', 180),
      defineSpraying('06-17', 'Sclerotinia', '51', [FUNGICIDE]),
    ],
  },
  {
    crop: 'Őszi árpa',
    varieties: ['Demo B1', 'Demo B2'],
    sowingDay: '10-01',
    seedsPerHa: 3_800_000,
    harvestDay: '06-22',
    yieldTonnesPerHa: 5.9,
    moisturePct: 13,
    ndviByMonth: { 4: 0.74, 5: 0.8, 6: 0.36, 7: 0.24 },
    price: { pricePerTonne: 64_000, costPerHa: 340_000 },
    jobs: [defineNitrogen('03-04', 220), defineSpraying('04-22', 'Net blotch', '37', [FUNGICIDE])],
  },
  {
    crop: 'Őszi káposztarepce',
    varieties: ['Demo R1', 'Demo R2'],
    sowingDay: '08-28',
    seedsPerHa: 500_000,
    harvestDay: '07-01',
    yieldTonnesPerHa: 3.1,
    moisturePct: 8,
    ndviByMonth: { 4: 0.66, 5: 0.78, 6: 0.5, 7: 0.24 },
    price: { pricePerTonne: 185_000, costPerHa: 480_000 },
    jobs: [
      defineSpraying('09-19', 'Flea beetles', '12', [INSECTICIDE]),
      defineNitrogen('02-20', 320),
      defineSpraying('04-03', 'Pollen beetle, phoma', '55', [INSECTICIDE, FUNGICIDE]),
    ],
  },
];
