import { buildGeometryPath, createZoneLayer, outlineUntreatedGround } from '@barazda/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import GridPreview from '../Analysis/GridPreview';

export const UNTREATED_COLOR = COLORS.inputBorder;

function PrescriptionMap({ field, grid, zoneMap, untreatedMarkers }) {
  const { t } = useTranslation();
  const polygons = outlineUntreatedGround(grid, { untreatedMarkers });
  return (
    <GridPreview
      field={field}
      grid={grid}
      layer={createZoneLayer(t, zoneMap)}
      label={t('prescriptions.map', { name: zoneMap.name })}
      renderOverlay={({ project }) => (
        <Path
          d={polygons.map((polygon) => buildGeometryPath(polygon, project)).join('')}
          fill={UNTREATED_COLOR}
          fillRule="evenodd"
          stroke={COLORS.label}
          strokeDasharray="4 3"
        />
      )}
    />
  );
}

// Typing a rate must not redraw the map.
export default memo(PrescriptionMap);
