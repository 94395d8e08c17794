import { DomainError } from '@barazda/core';
import { sort } from 'd3-array';
import pMap from 'p-map';
import { createCache } from '../cache/createCache';
import { isInterruption } from './createStepRunner';
import { createFieldStatuses } from './fieldStatuses';
import { saveField } from './saveField';

const CONCURRENT_FIELD_COUNT = 4;
/** The rest of the budget is for what the user opens, which would otherwise evict saved fields. */
const MAX_BUDGET_SHARE = 0.9;

/** Saves `fields`, the most recently worked first, and calls `onFieldDone` after each. */
export async function saveFields(session, fields, { runStep, onFieldDone }) {
  const cache = session.getService(createCache);
  const statuses = session.getService(createFieldStatuses);
  const failedWriteCount = await cache.countFailedWrites();
  let isLimitReached = false;

  async function saveWithStatus(field) {
    const previous = statuses.getStatus(field.id);
    if (!previous) isLimitReached ||= !(await cache.hasRoom(0, MAX_BUDGET_SHARE));
    if (!previous && isLimitReached) return;

    const savedAt = Date.now();
    const result = await saveField(session, field, { ...previous, runStep }).catch((error) => {
      if (isInterruption(error)) throw error;
      return { missingParts: ['records', 'weather', 'layers'] };
    });
    if ((await runStep(cache.countFailedWrites)) > failedWriteCount) {
      throw new DomainError('deviceFull', `A file of field ${field.id} could not be written`);
    }
    await statuses.setStatus(field, { ...result, savedAt });
    onFieldDone();
  }

  const sortedFields = sort(fields, ({ lastEventAt }) => -(lastEventAt ?? 0));
  await pMap(sortedFields, saveWithStatus, { concurrency: CONCURRENT_FIELD_COUNT });
  if (isLimitReached) throw new DomainError('storageLimitReached', 'Some fields do not fit');
}
