import { getCell } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import CellDetail from './CellDetail';
import DetailPanel from './DetailPanel';

export default function CellDetailSheet({ panelProps, onWalkTo, ...detailProps }) {
  const { t } = useTranslation();
  const { grid, cellIndex, onNavigate } = detailProps;
  const cell = getCell(grid, cellIndex);
  const title = t('fieldView.cell.title', { cellId: cell.cellId });
  return (
    <DetailPanel
      {...panelProps}
      title={title}
      subtitle={`${cell.centroid[1].toFixed(5)}, ${cell.centroid[0].toFixed(5)}`}
      buttons={[
        {
          label: t('fieldView.cell.addEntry'),
          icon: 'add',
          onPress: () => onNavigate('EntryEditor', { cellId: cell.cellId }),
        },
        {
          label: t('fieldView.cell.walkTo'),
          icon: 'walk',
          variant: 'secondary',
          onPress: () => onWalkTo({ name: title, geometry: cell.polygon }),
        },
      ]}
    >
      <CellDetail
        {...detailProps}
        onWalkTo={(name, geometry) =>
          onWalkTo(detailProps.markers.find((marker) => marker.geometry === geometry))
        }
      />
    </DetailPanel>
  );
}
