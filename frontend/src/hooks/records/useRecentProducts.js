import { listProducts } from '@barazda/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import {
  loadProductUses,
  selectLatestUses,
  storeProductUses,
} from '../../services/records/recentProducts';
import { useFields } from '../fields/useFields';
import { useEvents } from './useEvents';
import { useSession } from '../useSession';

const TREATMENT_FILTER = { category: 'treatment' };

/**
 * The latest use of each product, newest first: live for this field, and as stored on this device
 * for the others, so suggestions need neither a connection nor a listener per field.
 */
export function useRecentProducts(fieldId) {
  const session = useSession();
  const { events, status } = useEvents(fieldId, TREATMENT_FILTER);
  const fieldUses = useMemo(
    () =>
      selectLatestUses(
        events.flatMap(({ treatment, occurredAt }) =>
          listProducts(treatment).map((product) => ({
            ...product,
            jobType: treatment.jobType,
            occurredAt,
          })),
        ),
      ),
    [events],
  );
  useEffect(() => {
    if (status === 'ready' || fieldUses.length > 0) storeProductUses(session, fieldId, fieldUses);
  }, [session, fieldId, fieldUses, status]);

  const otherFieldIds = useFields()
    .fields.map(({ id }) => id)
    .filter((id) => id !== fieldId);
  const { data: otherUses } = useQuery({
    queryKey: ['productUses', otherFieldIds],
    queryFn: () => loadProductUses(session, otherFieldIds),
  });
  return useMemo(
    () => selectLatestUses([...fieldUses, ...(otherUses ?? [])]),
    [fieldUses, otherUses],
  );
}
