import {
  computeInteriorPoint,
  decodeGeometry,
  encodeGeometry,
  findNextPlanMarker,
} from '@barazda/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../records/useRecords';
import { useDialog } from '../useDialog';

/** Field view's route parameters for guidance to a marker, to `{ name, geometry }`, or to nothing. */
export function createWalkParams({ id, name, geometry } = {}) {
  return id || !geometry
    ? { walkMarkerId: id, walkName: undefined, walkGeometry: undefined }
    : { walkMarkerId: undefined, walkName: name, walkGeometry: encodeGeometry(geometry) };
}

/**
 * The route's `{ id?, name, geometry, position, nextMarker? }`, or null. A marker is looked up by
 * its id, so guidance follows its edits and ends with its deletion.
 */
export function useWalkTarget(markers) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const navigation = useNavigation();
  const { fieldId, walkMarkerId, walkName = '', walkGeometry } = useRoute().params;
  const marker = markers.find(({ id }) => id === walkMarkerId);
  const nextMarker = marker && findNextPlanMarker(markers, marker);

  // Only a tombstone proves deletion: a snapshot can briefly lack a marker that has just synced.
  const { records } = useRecords({ collectionName: 'markers', fieldId, includesDeleted: true });
  const tombstone = records.find(({ id, deleted }) => deleted && id === walkMarkerId);
  useEffect(() => {
    if (!tombstone) return;
    navigation.setParams(createWalkParams());
    showToast(t('spatial.walk.markerDeleted', { name: tombstone.name }));
  }, [tombstone, navigation, showToast, t]);

  return useMemo(() => {
    const target = marker ?? { name: walkName, geometry: decodeGeometry(walkGeometry) };
    return (
      target.geometry && { ...target, nextMarker, position: computeInteriorPoint(target.geometry) }
    );
  }, [marker, nextMarker, walkName, walkGeometry]);
}
