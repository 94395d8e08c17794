import {
  ZONE_COUNTS,
  buildGeometryPath,
  classifyZones,
  encodeGeometry,
  findWeakestAreas,
  listPrescriptionZones,
} from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import OutlinedPath from '../../components/field/OutlinedPath';
import MapLabel from '../../components/map/MapLabel';
import { COLORS } from '../../constants/theme';
import { createWalkParams } from '../../hooks/markers/useWalkTarget';
import { useFormatters } from '../../hooks/useFormatters';
import GridPreview from './GridPreview';
import NoCellDataState from './NoCellDataState';
import PrescriptionCard from './PrescriptionCard';
import WeakestAreasCard from './WeakestAreasCard';
import ZoneRow from './ZoneRow';

function WeakestAreaOverlay({ areas, viewport }) {
  const outlines = areas.map(({ polygon }) => buildGeometryPath(polygon, viewport.project));
  return (
    <>
      <OutlinedPath path={outlines.join('')} color={COLORS.marker} width={1.5} />
      {areas.map(({ rank, position }) => {
        const [x, y] = viewport.project(position);
        return <MapLabel key={rank} x={x} y={y + 5} text={String(rank)} fontSize={14} />;
      })}
    </>
  );
}

function ZoneValues({ zone, unit }) {
  const { t } = useTranslation();
  const { formatNumber, formatValue } = useFormatters();
  return (
    <View accessible style={styles.values}>
      <AppText variant="strong">
        {t('analysis.zones.mean', { mean: formatValue(zone.mean, unit) })}
      </AppText>
      <AppText variant="secondary">{`${formatNumber(zone.minimum)} – ${formatNumber(zone.maximum)}`}</AppText>
    </View>
  );
}

function ZonesTab({ field, grid, layer, zoneCount, onChangeZoneCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoning = useMemo(() => classifyZones(layer, grid, zoneCount), [layer, grid, zoneCount]);
  const areas = useMemo(() => findWeakestAreas(layer, grid, zoning), [layer, grid, zoning]);
  const fieldId = field.id;
  const isCategorical = layer.scaleType === 'categorical';
  const actualZoneCount = zoning.zones.length;
  if (actualZoneCount === 0) return <NoCellDataState />;

  return (
    <>
      <Card>
        {isCategorical ? null : (
          <ChoicePicker
            label={t('analysis.zones.count')}
            options={ZONE_COUNTS.map((count) => ({
              value: count,
              label: t('analysis.zones.countOption', { zoneCount: count }),
            }))}
            value={zoneCount}
            onChange={onChangeZoneCount}
          />
        )}
        {actualZoneCount < zoneCount && !isCategorical ? (
          <Banner message={t('analysis.zones.tooFewValues', { count: actualZoneCount })} />
        ) : null}
        <GridPreview
          field={field}
          grid={grid}
          layer={zoning.zoneLayer}
          label={t('analysis.zones.map')}
          renderOverlay={(viewport) => <WeakestAreaOverlay areas={areas} viewport={viewport} />}
        />
        {listPrescriptionZones(zoning).map((zone) => (
          <ZoneRow key={zone.zoneNumber} zone={zone}>
            {zone.mean === undefined || isCategorical ? null : (
              <ZoneValues zone={zone} unit={layer.unit} />
            )}
          </ZoneRow>
        ))}
      </Card>
      {areas.length > 0 ? (
        <WeakestAreasCard
          areas={areas}
          unit={layer.unit}
          onWalk={(target) =>
            navigation.popTo('FieldView', { fieldId, ...createWalkParams(target) }, { merge: true })
          }
          onSave={({ name, geometry }) =>
            navigation.navigate('MarkerEditor', {
              fieldId,
              initialName: name,
              initialGeometry: encodeGeometry(geometry),
            })
          }
        />
      ) : null}
      <PrescriptionCard field={field} grid={grid} zoning={zoning} />
    </>
  );
}

// Typing a rate updates the form state in AnalysisScreen, which must not redraw the map.
export default memo(ZonesTab);

const styles = StyleSheet.create({ values: { alignItems: 'flex-end' } });
