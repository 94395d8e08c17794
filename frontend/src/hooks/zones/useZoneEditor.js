import {
  MAX_THRESHOLD_COUNT,
  MAX_ZONE_MAP_NAME_LENGTH,
  ZONE_METHODS,
  getDefaultPatchAreaHa,
  resolveSavedInput,
  resolveZoneInput,
  resolveZoneMethod,
  serializeZoneMap,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useRecordActions } from '../records/useRecordActions';
import { useDiscardGuard } from '../useDiscardGuard';
import { useComputedZones } from './useComputedZones';
import { useFormatInput, useInputLayers } from './useInputLayers';
import { usePainting } from './usePainting';

const DEFAULT_ZONE_COUNT = 3;
const NO_LAYERS = [];

/** `params` are the route's: a layer selection, and optionally `method` and `thresholds` ('5.5;6'). */
function createInitialValues(field, savedZoneMap, { method, thresholds = '', ...selection }) {
  return {
    name: savedZoneMap?.name ?? '',
    selections: [selection],
    settings: {
      method: ZONE_METHODS.includes(method) ? method : ZONE_METHODS[0],
      zoneCount: DEFAULT_ZONE_COUNT,
      thresholds: thresholds
        .split(';', MAX_THRESHOLD_COUNT)
        .map(parseFloat)
        .filter(Number.isFinite),
      minAreaHa: getDefaultPatchAreaHa(field.areaHa),
    },
  };
}

/** The state of a new zone map, which follows its settings, or of `savedZoneMap`. */
export function useZoneEditor({ context, savedZoneMap, params, getDraft, setDraft, onSaved }) {
  const formatInput = useFormatInput();
  const { field, grid } = context;
  const { saveRecord } = useRecordActions(field);
  const [draft] = useState(getDraft);
  const formik = useFormik({
    initialValues: draft?.values ?? createInitialValues(field, savedZoneMap, params),
  });
  const { name, selections, settings } = formik.values;

  const choices = savedZoneMap
    ? savedZoneMap.inputs.flatMap((input) => resolveSavedInput(context, input) ?? [])
    : selections.flatMap((selection) => resolveZoneInput(context, selection) ?? []);
  const inputs = useInputLayers(context, choices);
  const { layers } = inputs;
  const computed = useComputedZones(grid, savedZoneMap ? NO_LAYERS : layers, settings);
  const painting = usePainting(grid, savedZoneMap ?? computed.zoneMap, draft?.record);
  const isComputing = computed.isComputing && !painting.isPainted;
  const method = resolveZoneMethod(layers.length > 0 ? layers : choices, settings.method);
  const hasThresholds =
    settings.thresholds.some(Number.isFinite) && !settings.thresholds.includes(NaN);

  const labels =
    choices.length === 1 ? choices.map(formatInput) : choices.map(({ metric }) => metric.label);
  const defaultName =
    savedZoneMap?.name ?? [...new Set(labels)].join(' + ').slice(0, MAX_ZONE_MAP_NAME_LENGTH);

  const paintedZoneMap = painting.isPainted ? painting.zoneMap : undefined;
  const isClosed = useRef(false);
  useEffect(() => {
    if (isClosed.current || painting.isDragging) return;
    const record = paintedZoneMap && serializeZoneMap({ ...paintedZoneMap, inputs: [] });
    setDraft(record && { values: formik.values, record });
  }, [formik.values, paintedZoneMap, painting.isDragging, setDraft]);

  function closeDraft() {
    isClosed.current = true;
    setDraft();
  }

  const allowLeave = useDiscardGuard(formik.dirty || painting.isPainted, closeDraft);
  const saving = useMutation({
    mutationFn() {
      const content = serializeZoneMap({
        ...painting.zoneMap,
        inputs:
          savedZoneMap?.inputs ??
          choices.map((choice) => ({
            selection: choice.selection,
            label: formatInput(choice),
          })),
      });
      // A new name alone must not replace the cells that another user has painted meanwhile.
      const isUnchanged = savedZoneMap && !painting.isPainted;
      return saveRecord(
        'zoneMaps',
        { ...(isUnchanged ? savedZoneMap : content), name: name.trim() || defaultName },
        savedZoneMap,
      );
    },
  });

  function leaveEditor(record) {
    closeDraft();
    allowLeave();
    onSaved(record);
  }

  /** Thresholds belong to the first metric, so another one clears them. */
  function setSelections(newSelections) {
    formik.setFieldValue('selections', newSelections);
    if (newSelections[0].metricKey !== choices[0].metric.key)
      formik.setFieldValue('settings.thresholds', []);
  }

  return {
    formik,
    choices,
    method,
    inputs,
    painting,
    defaultName,
    saving,
    isRestored: Boolean(draft) && painting.isPainted,
    isComputing,
    isComplete:
      Boolean(painting.zoneMap) && !isComputing && (method !== 'thresholds' || hasThresholds),
    setSelections,
    saveZoneMap: () => saving.mutate(undefined, { onSuccess: leaveEditor }),
  };
}
