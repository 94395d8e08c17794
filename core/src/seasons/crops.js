import { removeAccents } from '../removeAccents.js';

/**
 * The crop catalogue. Months are `[first, last]`, as usual in Central Europe. `aliases` finds the
 * crop in machines' files and in free text; a special kind follows its general one.
 *
 * Moistures and bushel weights are the US trade's, except for the oilseeds' moisture and that of
 * the minor cereals, which are Hungarian. Buyers differ, so a season can override both.
 */
// prettier-ignore
export const CROPS = [
  // EPPO code, English, Hungarian, sowing months, harvest months, aliases, moisture in %, lb/bu
  ['TRZAW', 'Winter wheat', 'Őszi búza', [10, 10], [6, 8], /wheat|buza|weizen|\bble\b|trigo/, 13.5, 60],
  ['TRZAS', 'Spring wheat', 'Tavaszi búza', [3, 3], [7, 8], /spring wheat|wheat.* spr|sommerweizen/, 13.5, 60],
  ['TRZDU', 'Durum wheat', 'Durumbúza', [10, 10], [6, 8], /durum|hartweizen|\bble dur/, 13.5, 60],
  ['TRZSP', 'Spelt', 'Tönkölybúza', [10, 10], [7, 8], /\bspelt|tonkoly|dinkel/, 14.5],
  ['HORVW', 'Winter barley', 'Őszi árpa', [9, 10], [6, 7], /barley|arpa\b|gerste|\borge\b|cebada/, 14.5, 48],
  ['HORVS', 'Spring barley', 'Tavaszi árpa', [3, 3], [7, 8], /spring barley|barley.* spr|sorarpa|sommergerste/, 14.5, 48],
  ['SECCW', 'Winter rye', 'Őszi rozs', [9, 10], [7, 8], /\brye\b(?! grass)|rozs\b|roggen|seigle/, 14, 56],
  ['TTLWI', 'Winter triticale', 'Őszi tritikálé', [9, 10], [7, 8], /triti[ck]ale/, 14.5],
  ['AVESA', 'Oats', 'Zab', [3, 3], [7, 8], /\boats?\b|\bzab\b|hafer|avoine|\bavena\b/, 14, 32],
  ['ZEAMX', 'Maize', 'Kukorica', [4, 4], [9, 11], /\bcorn\b|\bmaize?\b|kukorica|mais\b|\bmilho\b/, 15.5, 56],
  ['ZEAMS', 'Sweet corn', 'Csemegekukorica', [4, 6], [7, 10], /sweet ?corn|corn sweet|csemege ?kukorica|zuckermais/],
  ['SORVU', 'Grain sorghum', 'Szemes cirok', [4, 5], [9, 10], /sorgh?(um|o)|cirok|\bmilo\b/, 13, 56],
  ['PANMI', 'Millet', 'Köles', [5, 6], [8, 9], /millet|\bkoles\b|\bhirse/, 13],
  ['ORYSA', 'Rice', 'Rizs', [4, 5], [9, 10], /\b(rice|rizs|reis|arroz)\b/, 14, 45],
  ['FAGES', 'Buckwheat', 'Hajdina', [5, 6], [8, 10], /buckwheat|hajdina|pohanka|buchweizen/, 14.5, 48],
  ['HELAN', 'Sunflower', 'Napraforgó', [4, 4], [8, 10], /sunflower|napraforgo|sonnenblume|tournesol|girass?ol/, 9, 28],
  ['BRSNW', 'Winter rapeseed', 'Őszi káposztarepce', [8, 9], [6, 7], /\brape(seed)?\b|repce|raps\b|colza|\bw?osr\b/, 9, 50],
  ['BRSNS', 'Spring rapeseed', 'Tavaszi káposztarepce', [3, 4], [7, 9], /canola|spring .*rape|tavaszi repce|sommerraps/, 9, 50],
  ['GLXMA', 'Soybean', 'Szója', [4, 5], [9, 10], /\bsoy|\bsz?oja/, 13, 60],
  ['LIUUT', 'Flax', 'Len', [3, 4], [7, 8], /\bflax|linseed|olajlen|\b(oe?l)?lein\b/, 9, 56],
  ['PAPSO', 'Poppy', 'Mák', [3, 3], [7, 8], /popp(y|ies)|\bmak\b|\bmohn\b/, 9],
  ['SINAL', 'White mustard', 'Fehér mustár', [3, 4], [7, 8], /mustar|senf\b/, 9],
  ['PIBSX', 'Pea', 'Borsó', [3, 3], [6, 7], /\bpeas?\b|\b(zold|takarmany|szaraz)?borso\b|\berbse/, 14, 60],
  ['PHSVX', 'Common bean', 'Bab', [5, 5], [8, 9], /(dry|edible|green) bean|(zold|szaraz)bab\b/, 14, 60],
  ['VICFX', 'Faba bean', 'Lóbab', [3, 3], [7, 8], /(fa[bv]a|field|broad) bean|ackerbohne/, 14, 60],
  ['BEAVA', 'Sugar beet', 'Cukorrépa', [3, 4], [9, 11], /sugar ?beet|zuckerrue?be/],
  ['SOLTU', 'Potato', 'Burgonya', [3, 4], [7, 10], /potato|burgonya|krumpli|kartoffel/],
  ['MEDSA', 'Alfalfa', 'Lucerna', [3, 4], [5, 10], /alfalfa|lu[cz]ern[ae]/],
  ['TRFPR', 'Red clover', 'Vöröshere', [3, 4], [5, 9], /rotklee/],
  ['NIOTA', 'Tobacco', 'Dohány', [5, 5], [7, 10]],
  ['CPSAN', 'Sweet pepper', 'Paprika', [4, 5], [7, 10]],
  ['LYPES', 'Tomato', 'Paradicsom', [4, 5], [7, 9]],
  ['ALLCE', 'Onion', 'Vöröshagyma', [3, 3], [7, 9]],
  ['ALLSA', 'Garlic', 'Fokhagyma', [10, 10], [6, 7]],
  ['DAUCS', 'Carrot', 'Sárgarépa', [3, 4], [7, 11]],
  ['BRSOL', 'Head cabbage', 'Fejes káposzta', [4, 5], [6, 11]],
  ['CUUPE', 'Pumpkin', 'Tök', [4, 5], [9, 10]],
  ['CUMSA', 'Cucumber', 'Uborka', [5, 5], [6, 9]],
  ['CITLA', 'Watermelon', 'Görögdinnye', [4, 5], [7, 9]],
  ['VITVI', 'Grapevine', 'Szőlő', [3, 4], [8, 11]],
  ['MABSD', 'Apple', 'Alma', [3, 3], [8, 10]],
  ['PRNCE', 'Sour cherry', 'Meggy', [3, 3], [6, 7]],
  ['PRNDO', 'Plum', 'Szilva', [3, 3], [7, 9]],
].map(([eppoCode, en, hu, sowingMonths, harvestMonths, aliases, standardMoisturePct, bushelWeightLb]) => (
  { eppoCode, names: { en, hu }, sowingMonths, harvestMonths, aliases, standardMoisturePct, bushelWeightLb }
));

const normalizeName = (name) =>
  removeAccents(name)
    .toLowerCase()
    .replace(/[\s_,()-]+/g, ' ')
    .trim();

const CROPS_BY_NAME = new Map(
  CROPS.flatMap((crop) =>
    [crop.eppoCode, ...Object.values(crop.names)].map((name) => [normalizeName(name), crop]),
  ),
);

/** The code of the crop listed under this name in either language. A legal record takes no guess. */
export const findEppoCode = (cropName) => CROPS_BY_NAME.get(normalizeName(cropName))?.eppoCode;

/** Equal for two spellings or translations of one crop name. */
export const getCropKey = (cropName) => findEppoCode(cropName) ?? normalizeName(cropName);

/** The listed crop that free text or a machine's label most likely means, or null. */
export function matchCrop(cropName) {
  const name = normalizeName(cropName ?? '');
  return (
    CROPS_BY_NAME.get(name) ?? CROPS.filter(({ aliases }) => aliases?.test(name)).pop() ?? null
  );
}
