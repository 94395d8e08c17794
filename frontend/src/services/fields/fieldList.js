import { buildGrid, computeBounds, getFieldRole, memoizeByObject } from '@barazda/core';
import { collection, query, where } from 'firebase/firestore';
import { createCache } from '../cache/createCache';
import { getLiveQuery } from '../firestore/liveSources';
import { waitForSourceData } from '../firestore/waitForSourceData';

const getGrid = memoizeByObject(buildGrid, (cellSizeM) => cellSizeM);

/** Keeps `boundary` identical when only another key changes, so that layers are not recomputed. */
function createFieldParser({ user }) {
  const geometriesById = new Map();
  function parseField(document) {
    if (geometriesById.get(document.id)?.text !== document.boundary) {
      const boundary = JSON.parse(document.boundary);
      const bounds = computeBounds(boundary);
      geometriesById.set(document.id, { text: document.boundary, boundary, bounds });
    }
    const { boundary, bounds } = geometriesById.get(document.id);
    const role = getFieldRole(document, user.uid);
    return { ...document, boundary, bounds, role, canEdit: role !== 'viewer' };
  }
  return { parseField };
}

function purgeUnlistedFields(session, fields, previousFields = []) {
  const fieldIds = new Set(fields.map((field) => field.id));
  previousFields
    .filter((field) => !fieldIds.has(field.id))
    .forEach((field) => session.getService(createCache).purgeField(field.id));
}

/** The live source of every field that the user owns or is a member of. */
export function getFieldListSource(session) {
  return getLiveQuery(session, {
    cacheKey: 'fieldList',
    createQuery: (firestore) =>
      query(
        collection(firestore, 'fields'),
        where('memberIds', 'array-contains', session.user.uid),
        where('deleted', '==', false),
      ),
    parse: session.getService(createFieldParser).parseField,
    onServerData: (fields, previousFields) => purgeUnlistedFields(session, fields, previousFields),
  });
}

/**
 * Builds the grid with the code that wrote the `gridCells` document. That needs no read, works for
 * a field never opened online, and cannot disagree with the boundary after an edit.
 */
export const getFieldGrid = ({ boundary, cellSizeM }) => getGrid(boundary, cellSizeM);

/** Resolves to true once the list has the field in a version that `isCurrent`, or else to false. */
export function waitUntilFieldListed(session, fieldId, isCurrent = () => true) {
  return waitForSourceData(getFieldListSource(session), (fields) =>
    fields.some((field) => field.id === fieldId && isCurrent(field)),
  );
}
