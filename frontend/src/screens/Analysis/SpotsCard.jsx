import { buildGeometryPath, encodeGeometry, findSpots, isPerformanceLayer } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Legend from '../../components/field/Legend';
import OutlinedPath from '../../components/field/OutlinedPath';
import ListRow from '../../components/ListRow';
import MapLabel from '../../components/map/MapLabel';
import { COLORS, SPACING, TONES } from '../../constants/theme';
import { createWalkParams } from '../../hooks/markers/useWalkTarget';
import { useFormatters } from '../../hooks/useFormatters';
import GridPreview from './GridPreview';

function SpotOverlay({ spots, viewport }) {
  const outlines = spots.map(({ polygon }) => buildGeometryPath(polygon, viewport.project));
  return (
    <>
      <OutlinedPath path={outlines.join('')} color={COLORS.marker} width={1.5} />
      {spots.map(({ letter, position }) => {
        const [x, y] = viewport.project(position);
        return <MapLabel key={letter} x={x} y={y + 5} text={letter} fontSize={14} />;
      })}
    </>
  );
}

function SpotRow({ field: { id: fieldId, canEdit }, spot, unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea, formatValue } = useFormatters();
  const { letter, kind, areaHa, mean, markerGeometry: geometry } = spot;
  const name = t(`analysis.spots.names.${kind}`, { letter });
  const tone = kind === 'weak' ? 'warning' : 'neutral';
  const startWalk = () =>
    navigation.popTo(
      'FieldView',
      { fieldId, ...createWalkParams({ name, geometry }) },
      { merge: true },
    );
  const openMarkerEditor = () =>
    navigation.navigate('MarkerEditor', {
      fieldId,
      initialName: name,
      initialGeometry: encodeGeometry(geometry),
    });
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.action };
  return (
    <View role="group" aria-label={name} style={styles.spot}>
      <ListRow
        icon={
          <AppText variant="strong" color={TONES[tone].color}>
            {letter}
          </AppText>
        }
        tone={tone}
        title={name}
        subtitle={t('analysis.spots.details', {
          area: formatArea(areaHa),
          mean: formatValue(mean, unit),
        })}
      />
      <View style={styles.actions}>
        <Button
          {...buttonProps}
          label={t('analysis.spots.walkTo')}
          icon="walk-outline"
          onPress={startWalk}
        />
        {canEdit ? (
          <Button
            {...buttonProps}
            label={t('analysis.spots.saveAsMarker')}
            icon="location-outline"
            onPress={openMarkerEditor}
          />
        ) : null}
      </View>
    </View>
  );
}

/** The layer's lowest spots on its map. They are called weak only where a low value is bad. */
export default function SpotsCard({ field, grid, layer }) {
  const { t } = useTranslation();
  const spots = useMemo(() => findSpots(layer, grid), [layer, grid]);
  const kind =
    isPerformanceLayer(layer) || spots.some((spot) => spot.kind === 'weak') ? 'weak' : 'low';
  const isCategorical = layer.scaleType === 'categorical';
  return (
    <Card title={isCategorical ? null : t(`analysis.spots.titles.${kind}`)}>
      {isCategorical ? null : (
        <AppText variant="secondary">
          {t(`analysis.spots.hints.${spots.length > 0 ? kind : 'none'}`)}
        </AppText>
      )}
      <GridPreview
        field={field}
        grid={grid}
        layer={layer}
        label={layer.label}
        renderOverlay={(viewport) => <SpotOverlay spots={spots} viewport={viewport} />}
      />
      <Legend layer={layer} />
      {spots.map((spot) => (
        <SpotRow key={spot.letter} field={field} spot={spot} unit={layer.unit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  spot: {
    gap: SPACING.small,
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
    borderTopColor: COLORS.cardBorder,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1 },
});
