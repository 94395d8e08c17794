/** A laboratory heads a nutrient with its name, or with its symbol and the method. */
function defineNutrient(en, hu, words, symbols) {
  return {
    names: { en, hu },
    units: ['mg/kg'],
    headers: new RegExp(`^(${words})\\b|^(${symbols})(?= (a[al]|cal|m 3|hcl|kcl|edta|olsen)\\b)`),
    headersWithUnit: new RegExp(`^(${symbols})$`),
  };
}

const defineShare = (en, hu, words) => ({
  names: { en, hu },
  units: ['%'],
  headers: new RegExp(`^(${words}) ?(content|tartalom|gehalt)?$`),
});

/** What describes the ground, the crop and the air, by group. The keys are in quantities.js. */
export const SITE_QUANTITIES = {
  soil: {
    soilMoisture: {
      names: { en: 'Soil moisture', hu: 'Talajnedvesség' },
      units: ['%'],
      palette: 'water',
      headers:
        /soil ?(moist(ure)?|water)( content)?|\b[vs]wc\b|(volumetric )?water content|talaj ?nedv\w*|bodenfeucht\w*/,
    },
    soilTemperature: {
      names: { en: 'Soil temperature', hu: 'Talajhőmérséklet' },
      units: ['°C'],
      palette: 'temperature',
      headers: /soil ?t(emp(erature)?)?\b|\bt ?soil|talaj ?hom\w*|bodentemp\w*/,
    },
    conductivity: {
      names: { en: 'Soil conductivity', hu: 'Talaj-vezetőképesség' },
      units: ['mS/m'],
      headers:
        /(soil )?((electrical )?conductivity|\beca?\b)|(talaj ?)?vezetokepesseg|leitfae?higkeit/,
    },
  },
  laboratory: {
    ph: {
      names: { en: 'pH', hu: 'pH' },
      units: [''],
      headers: /^(1 \d )?(soil |water |talaj |boden )?p ?h\b|kemhatas/,
    },
    organicMatter: {
      names: { en: 'Organic matter', hu: 'Humusz' },
      units: ['%'],
      headers: /organic matter|^s?om\b|humusz?(tartalom|gehalt)?|szerves ?anyag/,
    },
    nitrate: defineNutrient('Nitrate', 'Nitrát', 'nitrate?', 'no 3'),
    phosphorus: defineNutrient('Phosphorus (P)', 'Foszfor (P)', 'phosphor(us)?|foszfor', 'p'),
    phosphate: defineNutrient('Phosphorus (P₂O₅)', 'Foszfor (P₂O₅)', '(al )?p 2 o 5', 'p 2 o 5'),
    potassium: defineNutrient('Potassium (K)', 'Kálium (K)', 'potassium|kalium', 'k'),
    potash: defineNutrient('Potassium (K₂O)', 'Kálium (K₂O)', '(al )?k 2 o', 'k 2 o'),
    magnesium: defineNutrient('Magnesium', 'Magnézium', 'magne[sz]ium', 'mg'),
    calcium: defineNutrient('Calcium', 'Kalcium', '[ck]al[cz]ium', 'ca'),
    sulfur: defineNutrient('Sulphur', 'Kén', 'sul(ph|f)ur|ken|schwefel', 's'),
    zinc: defineNutrient('Zinc', 'Cink', 'zin[ck]|cink|zn', 'zn'),
    clay: defineShare('Clay', 'Agyag', 'clay|agyag'),
    silt: defineShare('Silt', 'Iszap', 'silt|iszap|schluff'),
    sand: defineShare('Sand', 'Homok', 'sand|homok'),
  },
  weather: {
    rainfall: {
      names: { en: 'Rainfall', hu: 'Csapadék' },
      units: ['mm'],
      isSummable: true,
      palette: 'water',
      headers:
        /\brain(fall)?\b|\bprecip\w*|\bprcp\b|csapadek\w*|\beso\b|niederschlag\w*|\bregen(menge)?\b/,
      // HungaroMet's column "r" is the precipitation of one interval.
      headersWithUnit: /^r$/,
      // Rates, forecasts and running totals must not be added up.
      exclusions:
        /rate\b|inten[sz]|\b(ac)?cum|prob|\bmax|daily|weekly|monthly|yearly|season|event|storm|24 h|halmoz|kumul|napi|heti|havi|\beves|valoszin|dauer|duration/,
    },
    airTemperature: {
      names: { en: 'Air temperature', hu: 'Léghőmérséklet' },
      units: ['°C'],
      palette: 'temperature',
      headers:
        /(air|ambient|outdoor|outside) ?t(emp(erature)?)?\b|\bt ?air\b|temp out\b|(leg|levego ?)hom\w*|(luft|aussen)temp\w*/,
      ddis: [192],
    },
    airHumidity: {
      names: { en: 'Air humidity', hu: 'Páratartalom' },
      units: ['%'],
      palette: 'water',
      headers: /((rel(ative)?|air) )?humidity|^rh\b|(relativ )?paratartalom|luftfeucht\w*/,
      exclusions: /soil|grain|crop/,
      ddis: [209],
    },
    windSpeed: {
      names: { en: 'Wind speed', hu: 'Szélsebesség' },
      units: ['m/s'],
      headers: /wind ?(speed|spd)|szel ?sebesseg|windgeschwindigkeit/,
      headersWithUnit: /^(wind|ws|szel)$/,
    },
    airPressure: {
      names: { en: 'Air pressure', hu: 'Légnyomás' },
      units: ['hPa'],
      headers: /(air|atmospheric|barom\w*) pres\w*|legnyomas|luftdruck/,
    },
    solarRadiation: {
      names: { en: 'Solar radiation', hu: 'Napsugárzás' },
      units: ['W/m²'],
      palette: 'heat',
      headers: /(solar|global) rad\w*|(nap|global)sugarzas|globalstrahlung/,
    },
    evapotranspiration: {
      names: { en: 'Evapotranspiration', hu: 'Párolgás' },
      units: ['mm'],
      isSummable: true,
      palette: 'heat',
      headers: /^(evapotransz?pira[ct]ion?|parolgas|verdunstung)$/,
      headersWithUnit: /^et( 0|o)?$/,
    },
    irrigation: {
      names: { en: 'Irrigation', hu: 'Öntözés' },
      units: ['mm'],
      isSummable: true,
      palette: 'water',
      headers: /^(irrigation|ontozes|ontozoviz|bewae?sserung|beregnung)$/,
    },
  },
  vegetation: {
    ndvi: { names: { en: 'NDVI', hu: 'NDVI' }, units: [''], headers: /\bndvi\b/ },
    ndre: { names: { en: 'NDRE', hu: 'NDRE' }, units: [''], headers: /\bndre\b/ },
    leafAreaIndex: {
      names: { en: 'Leaf area index', hu: 'Levélfelület-index' },
      units: [''],
      headers: /^lai\b|leaf area index|levelfelulet ?index|blattflae?chenindex/,
    },
    cropHeight: {
      names: { en: 'Crop height', hu: 'Növénymagasság' },
      units: ['cm'],
      headers: /(crop|plant|canopy) height|(noveny|allomany) ?magassag|(wuchs|bestandes)hoe?he/,
    },
  },
  terrain: {
    elevation: {
      names: { en: 'Elevation', hu: 'Magasság' },
      units: ['m'],
      headers:
        /\belev(ation)?\b|\balt(itude)?\b|^position up$|^magassag|terepmagassag|tengerszint( feletti magassag)?|\btszf\b|^(gelae?nde)?hoe?he$/,
    },
  },
};
