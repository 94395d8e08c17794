import { computeCentroid, computeDistanceM, computeTargetDistanceM } from '@barazda/core';
import { useMemo } from 'react';
import { useFormatters } from '../useFormatters';

// SVG text cannot be measured on a phone, so label widths are estimated, generously.
const WIDE_CHARACTER_PATTERN = /[A-ZÁÉÓÖŐÚÜŰmw%…]/g;
const NARROW_CHARACTER_PATTERN = /[fiíjlrt.,\s]/g;
const MAX_NAME_LENGTH = 22;
const SAME_TARGET_DISTANCE_M = 0.1;

function estimateTextWidth(text, fontSize) {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  const narrowCount = text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0;
  return fontSize * (0.59 * text.length + 0.25 * (wideCount - narrowCount));
}

function truncateName(name) {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : name;
}

/** The markers and the walk target as pins for `layoutArLabels`: the target first, then by distance. */
export function useArPins({ markers, walkTarget, position }) {
  const { formatDistance } = useFormatters();
  return useMemo(() => {
    function createPin(target) {
      const name = truncateName(target.name);
      const distanceM = computeTargetDistanceM(position, target);
      const distanceText = formatDistance(distanceM);
      const width = Math.max(estimateTextWidth(name, 13), estimateTextWidth(distanceText, 12)) + 18;
      return {
        id: target.id,
        position: target.position,
        name,
        distanceM,
        distanceText,
        width,
        height: 36,
      };
    }
    const pins = markers
      .map((marker) => createPin({ ...marker, position: computeCentroid(marker.geometry) }))
      .filter(
        (pin) =>
          !walkTarget ||
          computeDistanceM(pin.position, walkTarget.position) > SAME_TARGET_DISTANCE_M,
      )
      .sort((first, second) => first.distanceM - second.distanceM);
    return walkTarget
      ? [{ ...createPin(walkTarget), id: 'walkTarget', isTarget: true }, ...pins]
      : pins;
  }, [markers, walkTarget, position, formatDistance]);
}

/** Returns `getValueLabel(cellIndex)`. It caches, since number formatting is slow on Hermes. */
export function useValueLabels(layer) {
  const { formatNumber } = useFormatters();
  return useMemo(() => {
    const labels = new Map();
    return function getValueLabel(cellIndex) {
      const value = layer?.values[cellIndex];
      if (!Number.isFinite(value)) return null;
      if (!labels.has(value)) {
        const text = formatNumber(value);
        labels.set(value, { text, width: estimateTextWidth(text, 12) + 12, height: 19 });
      }
      return labels.get(value);
    };
  }, [layer, formatNumber]);
}
