import { computeInteriorPoint, decodeGeometry, encodeGeometry } from '@barazda/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../useDialog';

/** Field view's route parameters for guidance to a marker, to `{ name, geometry }`, or to nothing. */
export function createWalkParams({ id, name, geometry } = {}) {
  return id || !geometry
    ? { walkMarkerId: id, walkName: undefined, walkGeometry: undefined }
    : { walkMarkerId: undefined, walkName: name, walkGeometry: encodeGeometry(geometry) };
}

/**
 * The route's `{ id?, name, geometry, position }`, or null. A marker is looked up by its id, so
 * guidance follows its edits and ends with its deletion.
 */
export function useWalkTarget(markers) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const navigation = useNavigation();
  const { walkMarkerId, walkName = '', walkGeometry } = useRoute().params;
  const marker = markers.find(({ id }) => id === walkMarkerId);

  const previousMarkerRef = useRef(marker);
  useEffect(() => {
    const previousMarker = previousMarkerRef.current;
    previousMarkerRef.current = marker;
    if (!marker && previousMarker && previousMarker.id === walkMarkerId) {
      navigation.setParams(createWalkParams());
      showToast(t('spatial.walk.markerDeleted', { name: previousMarker.name }));
    }
  }, [marker, walkMarkerId, navigation, showToast, t]);

  return useMemo(() => {
    const target = marker ?? { name: walkName, geometry: decodeGeometry(walkGeometry) };
    return target.geometry && { ...target, position: computeInteriorPoint(target.geometry) };
  }, [marker, walkName, walkGeometry]);
}
