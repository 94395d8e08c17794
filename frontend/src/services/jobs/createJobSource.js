import {
  MAX_QUERY_FIELD_COUNT,
  listOpenPlans,
  mergeQueuedRecords,
  selectLatestVersions,
  splitIntoBatches,
} from '@barazda/core';
import { sort } from 'd3-array';
import { collection, query, where } from 'firebase/firestore';
import { createStore } from '../../utils/createStore';
import { getLiveQuery } from '../firestore/liveSources';
import { createRecordStore } from '../records/createRecordStore';
import { parseRecord } from '../records/parseRecord';
import { createRecordQueue } from '../sync/createRecordQueue';
import { DIGEST_STORAGE_NAME } from '../today/farmQueries';
import { readStoredDocuments } from '../today/watchFarmQuery';

const COLLECTION_NAMES = ['plans', 'events'];
const LOADING_STATE = {
  plans: [],
  openPlans: [],
  entries: [],
  isLoading: true,
  isFromCache: false,
};

/** The rules refuse a query by `jobId` alone, because they cannot tell its fields. */
function getJobQuery(session, collectionName, jobId, fieldIds) {
  const scope = { isCovered: (record) => record.jobId === jobId };
  return getLiveQuery(session, {
    cacheKey: `jobs/${jobId}/${collectionName}/${fieldIds}`,
    isPersisted: false,
    parse: parseRecord,
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionName),
        where('fieldId', 'in', fieldIds),
        where('jobId', '==', jobId),
      ),
    onServerData(records) {
      for (const fieldId of fieldIds) {
        const fieldRecords = records.filter((record) => record.fieldId === fieldId);
        session
          .getService(createRecordStore)
          .applyQueryResult(collectionName, fieldId, fieldRecords, scope);
      }
    },
  });
}

/** What Today last showed of the job, so that it can be marked done offline without being opened before. */
function createDigestStore(session, jobId) {
  const store = createStore({ status: 'loading' });
  readStoredDocuments(session, DIGEST_STORAGE_NAME).then((digests) =>
    store.setState({
      status: 'ready',
      plans: digests
        .flatMap(({ plans }) => plans.filter((plan) => plan.jobId === jobId))
        .map(parseRecord),
      closedPlanIds: new Set(digests.flatMap(({ closedPlanIds }) => closedPlanIds)),
    }),
  );
  return store;
}

/**
 * The live `{ plans, openPlans, entries }` of a job on `fieldIds`, from the device's records and its
 * queue. They may be incomplete while `isLoading`, and if `isFromCache`.
 */
export function createJobSource(session, jobId, fieldIds) {
  const queue = session.getService(createRecordQueue);
  const listCopies = (name) =>
    fieldIds.map((id) => session.getService(createRecordStore).getSource(name, id));
  const digestStore = createDigestStore(session, jobId);
  const localSources = [queue, digestStore, ...COLLECTION_NAMES.flatMap(listCopies)];
  const queries = COLLECTION_NAMES.flatMap((name) =>
    splitIntoBatches(fieldIds, MAX_QUERY_FIELD_COUNT).map((ids) =>
      getJobQuery(session, name, jobId, ids),
    ),
  );
  const sources = [...localSources, ...queries];
  const isLoading = (source) => source.getState().status === 'loading';
  let latest = { inputs: [] };

  function listRecords(collectionName, digestRecords = []) {
    const isOfJob = (record) => record.jobId === jobId && fieldIds.includes(record.fieldId);
    const storedRecords = listCopies(collectionName).flatMap((copy) =>
      copy.getState().data.filter(isOfJob),
    );
    const records = mergeQueuedRecords(
      selectLatestVersions([...storedRecords, ...digestRecords.filter(isOfJob)]),
      queue
        .getState()
        .data.filter((item) => item.collectionName === collectionName && isOfJob(item.record)),
    );
    return sort(
      records.filter(({ deleted }) => !deleted),
      ({ fieldId }) => fieldIds.indexOf(fieldId),
    );
  }

  function getState() {
    if (localSources.some(isLoading)) return LOADING_STATE;
    const inputs = sources.map((source) => source.getState());
    if (inputs.some((input, index) => input !== latest.inputs[index])) {
      const digest = digestStore.getState();
      const plans = listRecords('plans', digest.plans);
      const entries = listRecords('events');
      const isFromCache = inputs.some((input) => input.isFromCache || input.status === 'error');
      const isConfirmed = !isFromCache && !queries.some(isLoading);
      // The device may lack the entry or the deletion that closed a plan.
      const isClosed = ({ id }) => !isConfirmed && digest.closedPlanIds.has(id);
      const state = {
        plans,
        entries,
        openPlans: listOpenPlans(plans, entries).filter((plan) => !isClosed(plan)),
        isLoading: queries.some(isLoading),
        isFromCache,
      };
      latest = { inputs, state };
    }
    return latest.state;
  }

  function subscribe(listener) {
    const unsubscribeFunctions = sources.map((source) => source.subscribe(listener));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { getState, subscribe };
}
