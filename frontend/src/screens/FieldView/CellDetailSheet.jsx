import { getCell, getCellGround } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import CellDetail from './CellDetail';
import DetailPanel from './DetailPanel';

export default function CellDetailSheet({ panelProps, onWalkTo, ...detailProps }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { field, grid, cellIndex, onNavigate } = detailProps;
  const cell = getCell(grid, cellIndex);
  const [lon, lat] = cell.centroid.map((degrees) => degrees.toFixed(5));
  const title = t('fieldView.cell.title', { cellId: cell.cellId });
  return (
    <DetailPanel
      {...panelProps}
      title={title}
      subtitle={`${formatArea(getCellGround(grid).areasHa[cellIndex])} · ${lat}, ${lon}`}
      buttons={[
        field.canEdit && {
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
      ].filter(Boolean)}
    >
      <CellDetail {...detailProps} onWalkTo={onWalkTo} />
    </DetailPanel>
  );
}
