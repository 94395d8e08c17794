import { MAX_SUMMARY_REQUEST_FIELD_COUNT, parsePriceId, reportSchema } from '@barazda/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import pMap from 'p-map';
import { array, object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { loadReadableFields } from '../middleware/loadReadableFields.js';
import { recordEditSchema } from '../middleware/recordEditSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { editPrice } from '../services/results/editPrice.js';
import { refreshHarvestSummary, trackHarvestChange } from '../services/results/harvestSummaries.js';

/** A harvest at the row limit takes about a sixth of the instance's memory. */
const PARALLEL_FIELD_COUNT = 4;

export const savePrice = createCallable(
  {
    schema: recordEditSchema.shape({
      recordId: string().test('isPriceId', 'invalidRequest', (id) => parsePriceId(id) !== null),
    }),
  },
  ({ data, caller }) => editPrice(caller, data),
);

export const refreshHarvestSummaries = createCallable(
  {
    schema: object({
      fieldIds: array(documentIdSchema).required().max(MAX_SUMMARY_REQUEST_FIELD_COUNT),
    }),
    requestQuota: 'layerComputations',
    memory: '2GiB',
    concurrency: 1,
    timeoutSeconds: 300,
  },
  async ({ data, caller }) => {
    const fields = await loadReadableFields(caller, data.fieldIds);
    await pMap(fields, refreshHarvestSummary, {
      concurrency: PARALLEL_FIELD_COUNT,
      stopOnError: false,
    });
  },
);

export const renderReport = createCallable(
  {
    schema: reportSchema,
    requestQuota: 'layerComputations',
    memory: '1GiB',
    concurrency: 1,
    timeoutSeconds: 300,
  },
  async ({ data: report, caller }) => {
    const fields = await Promise.all(
      report.pages.map(({ fieldId }) => requireFieldRole(caller, fieldId, 'viewer')),
    );
    const { createReportPdf } = await import('../services/results/createReportPdf.js');
    return { contentBase64: await createReportPdf(report, fields) };
  },
);

export const trackCleaningSettings = onDocumentWritten(
  { document: 'cleaningSettings/{settingsId}', retry: true },
  ({ data: { after } }) => after.exists && trackHarvestChange(after.get('fieldId')),
);
