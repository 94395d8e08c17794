import {
  computeInteriorPoint,
  decodeGeometry,
  encodeGeometry,
  listLaterPlanMarkers,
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
 * The route's `{ id?, name, geometry, position }` with the `laterStops` that follow it, in the same
 * shape, and the props of the guidance card's `action` and `buttons`; or null. A marker is looked up
 * by its id, so guidance follows its edits and ends with its deletion.
 */
export function useWalkTarget(markers) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const navigation = useNavigation();
  const { fieldId, walkMarkerId, walkName = '', walkGeometry } = useRoute().params;
  const marker = markers.find(({ id }) => id === walkMarkerId);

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
    if (!target.geometry) return null;
    const addPosition = (stop) => ({ ...stop, position: computeInteriorPoint(stop.geometry) });
    const walkTo = (stop) => navigation.setParams(createWalkParams(stop));
    const laterStops = marker ? listLaterPlanMarkers(markers, marker).map(addPosition) : [];
    return {
      ...addPosition(target),
      laterStops,
      action: { icon: 'close', label: t('spatial.walk.stop'), onPress: () => walkTo() },
      buttons: laterStops.slice(0, 1).map((stop) => ({
        icon: 'play-skip-forward',
        label: t('soil.plans.next', { name: stop.name }),
        onPress: () => walkTo(stop),
      })),
    };
  }, [marker, markers, walkName, walkGeometry, navigation, t]);
}
