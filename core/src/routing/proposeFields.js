import { group, groups, sort, sum } from 'd3-array';
import { findFieldOverlap, truncateParcelText } from '../boundaries/index.js';
import { isMapDataset } from '../datasets/index.js';
import { doBoundsIntersect } from '../map/mapViewport.js';
import { removeAccents } from '../removeAccents.js';
import { MAX_FIELD_NAME_LENGTH } from '../schemas/fieldSchema.js';
import { addMeasures, addNewGround, createValidOutline } from './addNewGround.js';
import { addPlannedGround } from './addPlannedGround.js';
import { getWorkFlags, listRowIndexes } from './locateRows.js';
import { outlineMap } from './outlineMap.js';
import { routeDatasets } from './routeDatasets.js';

const PLACEHOLDER_NAME_PATTERN = /^(n\/?a|-+|none|unknown)$/i;
const FIELD_COLUMN_PATTERN = /^(field|tabla|schlag|feld|parcel(la|le)?)[ _]?(name|nev|neve|id)?$/;

/** `fields`, and after them each of `parcels` that is not on the ground of an earlier one. */
export function addNewParcels(fields, parcels) {
  const measuredFields = fields.map(addMeasures);
  for (const parcel of parcels) {
    if (!findFieldOverlap(parcel.boundary, measuredFields))
      measuredFields.push(addMeasures(parcel));
  }
  return measuredFields;
}

/** The parcels with work in them, or that a task or lab table without positions names. Named ones come first. */
function listUsedParcels(files) {
  const datasets = files.flatMap((file) => file.datasets);
  const sampledNames = new Set(
    datasets
      .filter(({ sampleLines, fieldReference }) => sampleLines && fieldReference?.id === null)
      .map(({ fieldReference }) => fieldReference.name),
  );
  const parcels = files.flatMap((file) => {
    const referenceIds = new Set(file.datasets.map(({ fieldReference }) => fieldReference?.id));
    return file.parcels.map(({ name, boundary, cellSizeM, blockId, parcelId, attributes }) => ({
      ...addMeasures({ name, boundary, cellSizeM, blockId, parcelId, origin: 'boundary' }),
      isReferenced:
        (Boolean(attributes?.id) && referenceIds.has(attributes.id)) || sampledNames.has(name),
    }));
  });
  const isUsed = ({ bounds, isReferenced }) =>
    isReferenced ||
    datasets.some((dataset) => dataset.bounds && doBoundsIntersect(dataset.bounds, bounds));
  return sort(parcels.filter(isUsed), ({ isReferenced }) => !isReferenced);
}

/** A file's engaged rows as `{ dataset, rowIndexes, key, name }`, by the field that they name. */
function listSelections(file) {
  const references = file.datasets.map(({ fieldReference }) => fieldReference).filter(Boolean);
  const selectRows = (dataset) => {
    const { engagedFlags } = getWorkFlags(dataset);
    const { longitudes, columns, fieldReference } = dataset;
    const rowIndexes = listRowIndexes(dataset).filter(
      (row) => engagedFlags[row] && !Number.isNaN(longitudes[row]),
    );
    const selection = { dataset, rowIndexes, key: null, title: file.getTitle(dataset) };
    if (fieldReference) {
      // Ids differ between terminals, and one terminal can have two fields of one name.
      const { id, name } = fieldReference;
      const ids = new Set(references.filter((other) => other.name === name).map((item) => item.id));
      return [{ ...selection, name, key: `${name} ${[...ids].indexOf(id)}` }];
    }
    const column = columns.find(
      ({ name, categories }) =>
        categories && FIELD_COLUMN_PATTERN.test(removeAccents(name).toLowerCase()),
    );
    if (!column) return [selection];
    return groups(rowIndexes, (row) => column.categories[column.values[row]]).map(
      ([name, rows]) => ({ ...selection, rowIndexes: rows, name, key: name ? `${name} 0` : null }),
    );
  };
  return file.datasets
    .filter((dataset) => dataset.bounds && !isMapDataset(dataset))
    .flatMap(selectRows);
}

/** `fields`, and the outlines of each map in `files` that covers none of them. */
function addMapOutlines(files, fields) {
  const allFields = [...fields];
  for (const file of files) {
    for (const dataset of file.datasets.filter(isMapDataset)) {
      if (routeDatasets([dataset], allFields).length > 0) continue;
      const outlines = outlineMap(dataset)
        .flatMap((boundary) => createValidOutline({ boundary, isRough: true }))
        .map((outline) => ({
          ...outline,
          name: dataset.fieldReference?.name,
          title: file.getTitle(dataset),
        }));
      allFields.push(...sort(outlines, ({ areaHa }) => -areaHa));
    }
  }
  return allFields;
}

/** A task or file lends its title to a field only if the two stand for each other. */
function assignNames(outlines, otherFields, formatName) {
  const usedNames = new Set(otherFields.map(({ name }) => name));
  const outlinesByTitle = group(outlines, ({ title }) => title);
  return outlines.map(({ title, ...outline }) => {
    const name = PLACEHOLDER_NAME_PATTERN.test(outline.name) ? null : outline.name;
    const base = name || (outlinesByTitle.get(title).length === 1 && title);
    const createName = (number) =>
      base
        ? truncateParcelText(base, MAX_FIELD_NAME_LENGTH - 6) + (number > 1 ? ` (${number})` : '')
        : formatName(number);
    let number = 1;
    while (usedNames.has(createName(number))) number++;
    usedNames.add(createName(number));
    return { ...outline, name: createName(number) };
  });
}

/**
 * `fields`, and new ones for the data in none of them: `{ name, boundary, areaHa, cellSizeM,
 * origin }`. The origin is a file's 'boundary', the outline of a 'track', or a rough one around
 * 'points'. Data that names its field is outlined apart from the rest, however close that lies.
 * A map is outlined only for a farm without `fields`, since most maps reach beyond the farm.
 *
 * @param {{ datasets: object[], parcels: object[], getTitle: Function }[]} files
 * @param {(number: number) => string} formatName Names a field that nothing else names.
 */
export function proposeFields(files, fields, formatName) {
  const knownFields = addNewParcels(fields, listUsedParcels(files));
  const selectionGroups = sort(
    groups(files.flatMap(listSelections), ({ key }) => key),
    ([key]) => key === null,
    ([, selections]) => -sum(selections, ({ rowIndexes }) => rowIndexes.length),
  ).map(([, selections]) => selections);
  // Samples on ground of their own form no part of the outline of the pooled tracks.
  const unnamedSelections = selectionGroups.flat().filter(({ key }) => key === null);
  const singles = unnamedSelections.length > 1 ? unnamedSelections.map((item) => [item]) : [];

  const trackedFields = [...selectionGroups, ...singles].reduce(
    (currentFields, selections) => addNewGround(selections, currentFields),
    knownFields,
  );
  const workedFields = addPlannedGround(
    files.flatMap(({ datasets }) => datasets),
    trackedFields,
  );
  const allFields = fields.length > 0 ? workedFields : addMapOutlines(files, workedFields);
  const outlines = allFields.splice(knownFields.length);
  return [...allFields, ...assignNames(outlines, allFields, formatName)];
}
