import { DOCUMENT_FORMAT, getTreatmentHourMs } from '@barazda/core';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { writeUnlessFieldDeleted } from '../../models/writeUnlessFieldDeleted.js';

/** Keeps the weather of a treatment's hour for the diary, which outlasts the provider's history. */
export async function storeTreatmentWeather(event, { weatherService, attribution }) {
  if (event?.category !== 'treatment' || event.deleted) return;
  const { fieldId } = event;
  const hourMs = getTreatmentHourMs(event.occurredAt.toMillis());
  if (hourMs > Date.now()) return;

  const reference = collections.weatherHours().doc(`${fieldId}_${hourMs}`);
  const [storedHour, snapshot] = await getDatabase().getAll(
    reference,
    collections.fields().doc(fieldId),
  );
  if (storedHour.exists || snapshot.get('deleted') !== false) return;

  const field = { ...snapshot.data(), id: fieldId, boundary: JSON.parse(snapshot.get('boundary')) };
  const hour = await weatherService.loadWeatherHour(field, hourMs);
  if (!hour) return;
  await writeUnlessFieldDeleted(fieldId, (transaction) =>
    transaction.set(
      reference,
      DOCUMENT_FORMAT.addVersion({ ...hour, fieldId, hourMs, attribution }),
    ),
  );
}
