import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

/** Leads from a stability or zone layer in Field view to its areas. */
export default function ZoneLayerSummary({ layerState, onNavigate }) {
  const { t } = useTranslation();
  const { zoneMap } = layerState.layer.metric;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="shapes-outline"
      label={t(zoneMap ? 'zones.open' : 'zones.stability.open')}
      onPress={() =>
        zoneMap ? onNavigate('ZoneMap', { zoneMapId: zoneMap.id }) : onNavigate('Zones')
      }
    />
  );
}
