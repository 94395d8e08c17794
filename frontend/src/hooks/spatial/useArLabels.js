import { computeInteriorPoint, computeWalkGuidance, findSpots } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../useFormatters';

// SVG text cannot be measured on a phone, so label widths are estimated, generously.
const WIDE_CHARACTER_PATTERN = /[A-ZÁÉÓÖŐÚÜŰmw%…]/g;
const NARROW_CHARACTER_PATTERN = /[fiíjlrt.,\s]/g;
const MAX_NAME_LENGTH = 22;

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

const SPOT_COLORS = { weak: COLORS.error, strong: COLORS.primary };

/** The layer's most distinct low and high areas, as `{ id, name, geometry, color }`. */
function useSpotFlags(grid, layer) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  return useMemo(
    () =>
      (layer ? ['low', 'high'] : [])
        .flatMap((direction) => findSpots(layer, grid, { direction, count: 2 }))
        .map(({ letter, kind, mean, position }) => ({
          id: `${kind}${letter}`,
          name: t(`spatial.ar.spots.${kind}`, { value: formatValue(mean, layer.unit) }),
          geometry: { type: 'Point', coordinates: position },
          color: SPOT_COLORS[kind] ?? COLORS.label,
        })),
    [grid, layer, t, formatValue],
  );
}

/**
 * The pins for `layoutArLabels`: the walk's stops, the markers by distance and the layer's flags.
 * The distance is from `fix`, and is shown only while `isFixCurrent`.
 */
export function useArPins({ grid, layer, markers, walkTarget, fix, isFixCurrent }) {
  const flags = useSpotFlags(grid, layer);
  const { formatDistance } = useFormatters();
  return useMemo(() => {
    function createPin({ id, name: fullName, geometry }) {
      const name = truncateName(fullName);
      const position = computeInteriorPoint(geometry);
      const { distanceM } = computeWalkGuidance(fix, { geometry, position });
      const distanceText = isFixCurrent ? formatDistance(distanceM) : '–';
      const width = Math.max(estimateTextWidth(name, 13), estimateTextWidth(distanceText, 12)) + 18;
      return { id, markerId: id, position, name, distanceM, distanceText, width, height: 36 };
    }
    const pins = markers
      .filter(({ id }) => id !== walkTarget?.id)
      .map(createPin)
      .sort((first, second) => first.distanceM - second.distanceM);
    // While guiding, flags would compete with the target.
    return walkTarget
      ? [
          { ...createPin(walkTarget), id: 'walkTarget', color: SPATIAL_COLORS.position },
          ...walkTarget.laterStops
            .filter(({ id }) => !id)
            .map((stop) => ({ ...createPin(stop), id: stop.name, color: COLORS.header })),
          ...pins,
        ]
      : [
          ...pins,
          ...flags.map((flag) => ({ ...createPin(flag), markerId: null, color: flag.color })),
        ];
  }, [flags, markers, walkTarget, fix, isFixCurrent, formatDistance]);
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
        const text = layer.categories?.[value] ?? formatNumber(value);
        labels.set(value, { text, width: estimateTextWidth(text, 12) + 12, height: 19 });
      }
      return labels.get(value);
    };
  }, [layer, formatNumber]);
}
