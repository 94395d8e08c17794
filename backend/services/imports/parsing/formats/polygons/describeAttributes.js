import { getQuantity, isKnownUnit, matchQuantities } from '@barazda/core';
import { getCellType, getDominantType } from '../../cells/cellTypes.js';
import { parseNumber } from '../../cells/numbers.js';
import { getSearchKey } from '../../cells/text.js';
import { hasMeaning } from '../../table/columnNames.js';
import { splitHeading } from '../../table/headingUnits.js';

/** What an attribute's name says about it, matched in this order against `getSearchKey(name)`. */
const KIND_PATTERNS = {
  geometry:
    /^(shape|st|geom|poly|calc|gis) ?(area|len|st|perim|acre)|^(area|terulet|flae?che|acres|hectares|ha|size|perimeter|kerulet|length)\b|^(areaha|cell size m|zone area)$/,
  display:
    /^(tessellate|extrude|visibility|draw order|altitude mo(de)?|icon|snippet|descriptio?n?|(fill )?colou?r|fill|stroke|opacity)\b/,
  rate: /\b(t(ar)?ge?t|rx|appl(ied)?)? ?(rate|dos[ei]s?|dozis|norma)\d*\b|^rx\b|menge\b/,
  parcel: /^(field|fld|parcel|paddock|schlag|feld|tabla|blokk|hrsz|flik|mepar|lpis)(?! ?cap)/,
  zone: /\b(zone|zona|class|klasse|osztaly|category|kategoria|cluster)( ?(id|no|nr|name|nev|code))?$/,
  soil: /^(clay|sand|silt|agyag|homok|iszap|textur|soil|talaj|boden|ackerzahl|mu ?(sym|name)|drain|cec\b)/,
  level: /^(value|ertek|wert|dn|grid ?code)$/,
  name: /^(name|nev|megnevezes|nazev|bezeichnung|title|label)$/,
  identifier:
    /key$|^(gid|guid|globalid|cat|id\b.*|fid\b.*|objectid.*|year|ev|season|section|spatialver)$/,
};
/** Matches the values of a class attribute, whatever its name. */
const CLASS_VALUE_PATTERN =
  /loam|clay|sand|silt|peat|valyog|agyag|homok|talaj|lehm|^(zone|zona|class)\b|^(very )?(low|medium|average|high|gyenge|kozepes|jo|alacsony|magas)$/;
const APPLIED_PATTERN = /appl(ie)?d|\b(apd|act(ual)?|ist)\b|kijuttatott|istmenge/;
const RATE_QUANTITY_IDS = ['appliedRate', 'targetRate'];

export const isAppliedName = (name) => APPLIED_PATTERN.test(getSearchKey(name));

function findKind({ name, type, quantityId, distinctCells }) {
  if (hasMeaning(name, 'unit') && distinctCells.every((cell) => isKnownUnit(String(cell))))
    return 'unit';
  if (['date', 'time'].includes(type) || hasMeaning(name, 'timestamp')) return 'time';
  if (RATE_QUANTITY_IDS.includes(quantityId)) return 'rate';
  const key = getSearchKey(name);
  const kind = Object.keys(KIND_PATTERNS).find((item) => KIND_PATTERNS[item].test(key));
  const isClassValue = (cell) => CLASS_VALUE_PATTERN.test(getSearchKey(String(cell)));
  if ((!kind || kind === 'name') && distinctCells.length > 1 && distinctCells.every(isClassValue))
    return 'zone';
  if (kind && (kind !== 'rate' || type === 'number')) return kind;
  if (['crop', 'product'].includes(quantityId)) return quantityId;
  if (quantityId) return getQuantity(quantityId).isTelemetry ? 'telemetry' : 'quantity';
  if (['latitude', 'longitude', 'x', 'y'].some((meaning) => hasMeaning(name, meaning)))
    return 'geometry';
  return hasMeaning(name, 'identifier') ? 'identifier' : 'other';
}

/**
 * What each of `headings` holds in a `sample` of rows: its `name`, `unit`, `type`, `quantityId`,
 * `cells`, `distinctCells`, `numbers` and `kind`, which is 'other' where nothing tells.
 */
export function describeAttributes(headings, sample) {
  const attributes = headings.map((heading, index) => {
    const cells = sample
      .map((row) => row.cells[index])
      .filter((cell) => getCellType(cell) !== 'missing');
    const type = getDominantType(cells.map(getCellType));
    return {
      ...(heading.unit === undefined ? splitHeading(heading.name) : heading),
      heading,
      type,
      cells,
      distinctCells: [...new Set(cells)],
      numbers: cells.map((cell) => parseNumber(cell, null)),
      categories: type === 'text' ? [] : undefined,
    };
  });
  return matchQuantities(attributes).map((attribute) => ({
    ...attribute,
    kind: attribute.type === 'missing' ? 'empty' : findKind(attribute),
  }));
}
