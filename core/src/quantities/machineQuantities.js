import { SITE_QUANTITIES } from './siteQuantities.js';

const RATE_UNITS = ['kg/ha', 'l/ha', 'seeds/ha'];
const LABORATORY_IDS = Object.keys(SITE_QUANTITIES.laboratory);

/** What machines log, by group. The keys are described in quantities.js. */
export const MACHINE_QUANTITIES = {
  harvest: {
    yield: {
      names: { en: 'Yield', hu: 'Hozam' },
      units: ['t/ha'],
      headers: /yield|\byld\b|hozam|\btermes(atlag)?\b|ertrag|^(wet|dry) ?mass$/,
      qualifiers:
        /^vr|(vol(ume)?|mass?|wet|dry|crop|grain|nedves|szaraz|szaritott|feucht|nass|frisch|trocken|korn)|p(er|ro) (area|flae?che)/g,
      exclusions: /moist|humid|nedvesseg|feuchte\b|goal|target|potential|loss|verlust|calib|factor/,
      ddis: [84, 181],
      unitChoices: ['t/ha', 'kg/ha', 'dt/ha', 'bu/ac', 'lb/ac'],
      typicalValue: 7,
    },
    grainMoisture: {
      names: { en: 'Crop moisture', hu: 'Terménynedvesség' },
      units: ['%'],
      palette: 'water',
      headers:
        /(grain|crop|yield|harvest) ?moist(ure)?( content)?|(szem|termeny) ?nedvesseg|(korn|gut|ernte)feucht(e|igkeit)/,
      contextHeaders: /^(moist(ure)?( content)?|mst|nedvesseg(tartalom)?|viztartalom|feucht\w*)$/,
      ddis: [99],
      totalDdis: [262, 99],
    },
    dryMatter: {
      names: { en: 'Dry matter', hu: 'Szárazanyag' },
      units: ['%'],
      headers: /dry ?matter|szarazanyag(tartalom)?|trocken(masse|substanz)(gehalt)?/,
      ddis: [314],
    },
    protein: {
      names: { en: 'Protein', hu: 'Fehérje' },
      units: ['%'],
      headers: /(crude |roh)?protein(gehalt)?|feherje(tartalom)?/,
      ddis: [406],
    },
  },
  application: {
    appliedRate: {
      names: { en: 'Applied rate', hu: 'Kijuttatott dózis' },
      units: RATE_UNITS,
      headers:
        /(as )?(applied|application|appl?|act|seed(ing)?|sowing|planting|spray|fertili[sz]er) ?rate|\b(rt apd|rate applied)( \w+)?|^(rate|dose|as applied|(seed |plant )?population|dozis|toszam)$|kijuttat(ott|asi) (mennyiseg|dozis|norma)|kijuttatott \w+|(vetesi|vetomag|mag) ?norma|(permet)?lemennyiseg|(ausbring(ungs)?|(aus)?saat(gut)?|aufwand|streu|\bist) ?menge|(aus)?saatstae?rke/,
      exclusions:
        /target|\btgt|setpoint|prescri|\brx\b|soll|eloirt|tervezett|\bcel|default|\bmin|\bmax/,
      ddis: [2, 7, 12],
      unitChoices: [...RATE_UNITS, 'lb/ac', 'gal/ac', 'seeds/ac'],
    },
    targetRate: {
      names: { en: 'Target rate', hu: 'Előírt dózis' },
      units: RATE_UNITS,
      headers:
        /(target|tgt|rx|prescribed|prescription|setpoint) ?(\w+ )?(rate|rt\b|population)|(eloirt|cel|tervezett) ?(dozis|(le)?mennyiseg|toszam|(vetesi )?norma)|soll\w* ?\w*(menge|saatstae?rke)/,
      ddis: [1, 6, 11],
      unitChoices: [...RATE_UNITS, 'lb/ac', 'gal/ac', 'seeds/ac'],
    },
  },
  sowing: {
    seedingDepth: {
      names: { en: 'Sowing depth', hu: 'Vetésmélység' },
      units: ['cm'],
      headers: /(seed(ing)?|sowing|planting) depth|vetes(i )?melyseg|(saat|ablage)tiefe/,
      ddis: [57],
    },
    seedSpacing: {
      names: { en: 'Seed spacing', hu: 'Tőtávolság' },
      units: ['cm'],
      headers: /(seed|plant) spacing|totav(olsag)?|kornabstand/,
      ddis: [17],
    },
    singulation: {
      names: { en: 'Singulation', hu: 'Szemenkénti pontosság' },
      units: ['%'],
      headers: /singulation|vereinzelung/,
      ddis: [415],
    },
  },
  label: {
    crop: {
      names: { en: 'Crop', hu: 'Kultúra' },
      headers:
        /^((crop|grain)( type| name)?|commodity|kultura|noveny|termeny|frucht(art)?|kultur)$/,
    },
    variety: {
      names: { en: 'Variety', hu: 'Fajta' },
      headers: /^((variety|hybrid)( name)?|fajta|hibrid|sorte)$/,
    },
    product: {
      names: { en: 'Product', hu: 'Termék' },
      headers: /^(product( name)?|termek|keszitmeny|produkt|mittel)$/,
    },
  },
  telemetry: {
    massFlow: {
      names: { en: 'Crop flow', hu: 'Terményáram' },
      units: ['t/h'],
      headers:
        /^((crop|grain|mass|wet|wet mass) ?)?(flow|flw)( m| rate)?$|throughput|durchsatz|(termeny|tomeg)aram|ertrag pro zeit/,
      ddis: [87],
      unitChoices: ['kg/s', 't/h', 'lb/s'],
      typicalValue: 25,
    },
    width: {
      names: { en: 'Working width', hu: 'Munkaszélesség' },
      units: ['m'],
      headers:
        /^((swa?th|work(ing)?|header|cut(ting)?|implement|boom|section|spread(ing)?|effective) ?)?wi?dth$|^swath$|(munka|vagasi?|(vago)?asztal|adapter|fogas|keret|szorasi?) ?szelessege?|^(arbeits|schnitt|schneidwerks?|gestae?nge|streu)breite/,
      ddis: [67],
      unitChoices: ['m', 'ft', 'cm', 'in', 'mm'],
      typicalValue: 7,
    },
    distance: {
      names: { en: 'Distance', hu: 'Megtett út' },
      units: ['m'],
      isSummable: true,
      headers: /^(distance travell?ed|megtett ut)$/,
      contextHeaders: /^(dist(ance)?|tavolsag|distanz|strecke)$/,
      contextIds: ['yield', 'massFlow', 'appliedRate', 'targetRate', 'width'],
      totalDdis: [117],
      unitChoices: ['m', 'ft', 'cm', 'in', 'mm'],
      typicalValue: 2,
    },
    duration: {
      names: { en: 'Duration', hu: 'Időtartam' },
      units: ['s'],
      isSummable: true,
      headers: /^(duration|(log(ging)? |time )?interval|idotartam|dauer)$/,
      totalDdis: [119],
    },
    speed: {
      names: { en: 'Speed', hu: 'Sebesség' },
      units: ['km/h'],
      headers:
        /^((ground|vehicle?|travel|machine) ?)?(speed|velocity)$|^(haladasi )?sebesseg$|^(fahr)?geschwindigkeit$/,
      ddis: [397],
    },
    heading: {
      names: { en: 'Heading', hu: 'Haladási irány' },
      units: ['°'],
      impliedUnit: '°',
      headers: /^(heading|track|course|bearing|(haladasi )?irany|fahrtrichtung|kurs)$/,
    },
    workState: {
      names: { en: 'Work state', hu: 'Munkahelyzet' },
      units: [''],
      headers:
        /^((work(ing)?|header|implement) ?(state|status|down)|master( (switch|state|status))?|active|working|recording|munka(helyzet|allapot)|arbeits(status|stellung))$/,
      ddis: [141],
    },
    area: {
      names: { en: 'Area', hu: 'Terület' },
      units: ['ha'],
      isSummable: true,
      headers: /^((worked|harvested) )?(area|terulet|flae?che)$/,
      totalDdis: [116],
    },
    mass: {
      names: { en: 'Mass', hu: 'Tömeg' },
      units: ['kg'],
      isSummable: true,
      headers: /^(wet|grain|crop|harvested) (mass|weight)$|^erntemenge$/,
      contextHeaders: /^(mass|weight|tomeg|suly|masse|gewicht)$/,
      totalDdis: [90, 81],
    },
    dryMass: {
      names: { en: 'Dried mass', hu: 'Szárított tömeg' },
      units: ['kg'],
      isSummable: true,
      headers: /^(dry (mass|weight)|szaraz tomeg)$/,
      totalDdis: [183],
    },
    volume: {
      names: { en: 'Applied volume', hu: 'Kijuttatott térfogat' },
      units: ['l'],
      isSummable: true,
      headers: /^(applied volume|kijuttatott terfogat)$/,
      totalDdis: [80],
    },
    seedCount: {
      names: { en: 'Seed count', hu: 'Magszám' },
      units: [''],
      isSummable: true,
      headers: /^(seed count|magszam|kornzahl)$/,
      totalDdis: [82],
    },
    fuelRate: {
      names: { en: 'Fuel consumption', hu: 'Üzemanyag-fogyasztás' },
      units: ['l/h'],
      palette: 'heat',
      headers: /^(fuel( rate| consumption)?|uzemanyag( ?fogyasztas)?|kraftstoffverbrauch)$/,
      ddis: [149],
    },
    engineSpeed: {
      names: { en: 'Engine speed', hu: 'Motorfordulatszám' },
      units: ['rpm'],
      headers: /^(engine (speed|rpm)|motor ?fordulat(szam)?|motor(ist)?drehzahl)$/,
      ddis: [484],
    },
    battery: {
      names: { en: 'Battery', hu: 'Akkumulátor' },
      units: ['V', '%'],
      headers: /\bbatt(ery|erie)?( ?v(olt(age)?)?)?\b|\bakku\w*/,
    },
    machine: {
      names: { en: 'Machine', hu: 'Gép' },
      headers:
        /^((machine|combine|vehicle|harvester) ?(id|name)?|gep|kombajn|maschine|mahdrescher)$/,
      contextHeaders: /^(serial|device)( (id|name|no|number))?$/,
    },
    section: {
      names: { en: 'Section', hu: 'Szakasz' },
      headers: /^(section ?(id|no|number)?|szakasz|teilbreite)$/,
    },
    pass: {
      names: { en: 'Pass', hu: 'Fogás' },
      headers: /^(pass ?(id|no|num|number)?|fogas|spur)$/,
    },
    sampleId: {
      names: { en: 'Sample', hu: 'Minta' },
      headers:
        /^((soil |client |your )?sample ?(id|no|number|name|code|ref(erence)?|point)?|(talaj)?minta ?(szama?|azonosito(ja)?|kod(ja)?|jele?|neve?|megnevezese)|proben? ?(nr|nummer))$/,
      contextHeaders:
        /^(id|name|(sampling )?(point|marker|zone|location|site)( (id|name|no))?|sampling area|jel|azonosito|nev|megnevezes|(talaj)?minta|((mintaveteli )?(pont|hely)|mintater|zona|jelolo)( (jele|neve|szama))?|probe)$/,
      contextIds: LABORATORY_IDS,
    },
    fieldName: {
      names: { en: 'Field', hu: 'Tábla' },
      headers: /^sampled field$/,
      contextHeaders:
        /^(field|paddock|parcel(la)?|tabla|dulo|schlag) ?(name|id|no|number|ref(erence)?|neve?|jele?|szama?|azonosito(ja)?)?$/,
      contextIds: LABORATORY_IDS,
    },
    sampleDepth: {
      names: { en: 'Sampling depth', hu: 'Mintavételi mélység' },
      headers: /^(sampl(e|ing) depth|mintaveteli? melysege?)$/,
      contextHeaders:
        /^((soil|upper|top|start|b|begin(ning)?) )?(depth|melyseg|(talaj)?reteg|szint|tiefe)( (from|top|range))?( (cm|in|inch(es)?))?$/,
      contextIds: LABORATORY_IDS,
    },
  },
};
