import { parseSeasonId } from '@barazda/core';
import { string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { recordEditSchema } from '../middleware/recordEditSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { collections } from '../models/collections.js';
import { getDatabase } from '../models/database.js';
import { editSeason } from '../services/seasons/editSeason.js';

export const saveSeason = createCallable(
  {
    schema: recordEditSchema.shape({
      recordId: string().test('isSeasonId', 'invalidRequest', (id) => parseSeasonId(id) !== null),
    }),
  },
  ({ data, caller }) =>
    getDatabase().runTransaction(async (transaction) => {
      const { fieldId } = parseSeasonId(data.recordId);
      const field = await requireFieldRole(caller, fieldId, 'owner', transaction);
      const { fieldChanges, ...result } = editSeason(field, data);
      if (fieldChanges) transaction.update(collections.fields().doc(fieldId), fieldChanges);
      return result;
    }),
);
