import { isKnownUnit } from '@barazda/core';

const BRACKET_PATTERN = /[(（]([^()（）]*)[)）]|\[([^[\]]*)\]/g;
const SERIAL_NUMBER_PATTERN = /\(?(LGR|SEN) S\/N:.*$/;
// Units that the app does not convert but still has to tell from a name.
const UNIT_WORD_PATTERN =
  /^(s|sec|h|k|mv|ma|pa|mpa|mb|cb|cbar|ppm|ppb|lux|rpm|ohm|kt|knots|g|ml|w|kw|kwh|db|dbm|vwc)$/i;
const COMPOUND_UNIT_PATTERN =
  /^(?!n\/a$)([°%‰µμ].{0,11}|.{1,8}%|(1|[a-zµμ]{1,7}\^?[23²³]?)( ?\/ ?([a-z]{1,3}|acre)\^?[23²³]?)+)$/i;
const UNITS_BY_SUFFIX = [
  [/(temp|h[oő]m).*[_ ](deg_?)?c$|_degc$/i, '°C'],
  [/temp.*[_ ](deg_?)?f$|_degf$/i, '°F'],
  [/_(pct|percent)$/i, '%'],
  [/(wind|speed).*_m_?s$/i, 'm/s'],
];
const UNIT_SUFFIX_PATTERN =
  /(?<!\d)_(mm|hpa|kpa|kmh|mph|ft|(d?t|kg|l)_ha|(bu|lb|gal)_ac)$|(?<=(elev|alt)[a-z]*)_m$/i;

export function isUnitText(text) {
  return isKnownUnit(text) || UNIT_WORD_PATTERN.test(text) || COMPOUND_UNIT_PATTERN.test(text);
}

export function stripBrackets(text) {
  return text.replace(/^[([](.*)[)\]]$/, '$1').trim();
}

const trimName = (name) => name.replace(/\s+/g, ' ').replace(/^[\s,;_-]+|[\s,;:_-]+$/g, '');

function splitBracketedUnit(text) {
  // Square brackets hold units by convention; round ones also hold depths and qualifiers.
  const match = [...text.matchAll(BRACKET_PATTERN)].findLast(([, round, square]) =>
    round === undefined ? !/^\d+ ?[a-z]*$/.test(square) : isUnitText(round.trim()),
  );
  if (!match) return null;
  const name = `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`;
  return { name, unit: match[1] ?? match[2] };
}

function splitSeparatedUnit(text) {
  const [, name, unit] = /^(.+)(?:,| -| \/|:) ?(.+)$/.exec(text) ?? [];
  return unit && isUnitText(unit) ? { name, unit } : null;
}

/** "°C Soil Temperature" or "Rain mm", but neither "Sensor C" nor "Moisture 10 cm". */
function splitAdjacentUnit(text) {
  const words = text.split(' ');
  if (words.length < 2) return null;
  const isUnitWord = (word) => isUnitText(word) && !/^([a-z]|in|bar)$/i.test(word);
  if (/[°%/]|^(mm|mV|[hk]Pa|degrees)$/.test(words[0]) && isUnitWord(words[0])) {
    return { name: words.slice(1).join(' '), unit: words[0] };
  }
  const isDepth = /^[cm]m$/i.test(words.at(-1)) && /\d$/.test(words.at(-2));
  return isUnitWord(words.at(-1)) && !isDepth
    ? { name: words.slice(0, -1).join(' '), unit: words.at(-1) }
    : null;
}

function findSuffixUnit(text) {
  const unit = UNITS_BY_SUFFIX.find(([pattern]) => pattern.test(text))?.[1];
  return unit ?? UNIT_SUFFIX_PATTERN.exec(text)?.[0].slice(1).replace('_', '/') ?? '';
}

/** Splits a column heading into the metric's `name` and its `unit`, which may be empty. */
export function splitHeading(heading) {
  const sensorLabel = /LBL: ?([^,)]+)/.exec(heading)?.[1] ?? '';
  const text = trimName(heading.replace(SERIAL_NUMBER_PATTERN, ''));
  const { name, unit } = splitBracketedUnit(text) ??
    splitSeparatedUnit(text) ??
    splitAdjacentUnit(text) ?? { name: text, unit: findSuffixUnit(text) };
  return { name: trimName(`${trimName(name)} ${sensorLabel}`) || text, unit: unit.trim() };
}

/** Weather services explain their column codes above the table: "T2M  Temperature (C)". */
export function findLegendUnit(name, titleLines) {
  const line = titleLines.find((title) => title.startsWith(`${name} `));
  if (!line) return '';
  const scaledUnit = /\(in (0\.\d+ [^()]+)\)/.exec(line)?.[1];
  return scaledUnit ?? splitBracketedUnit(line)?.unit ?? '';
}
