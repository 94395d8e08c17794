import { createTerrain } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { SHADOWS, SPACING } from '../../constants/theme';
import { useElevation } from '../../hooks/layers/useElevation';
import { useLayerOpacity } from '../../hooks/map/useLayerOpacity';
import { useOrthophoto } from '../../hooks/map/useOrthophoto';
import { useFieldBlocks } from '../../hooks/spatial/useFieldBlocks';
import { useGroundTiles } from '../../hooks/spatial/useGroundTiles';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import TerrainCaption from './TerrainCaption';
import TerrainScene from './TerrainScene';

/** The field as a 3D model. Its height is the imported elevation, or the layer's values on request. */
export default function TerrainView({ field, grid, layer, ...sceneProps }) {
  const { t } = useTranslation();
  const [viewport, onLayout] = useLayoutSize();
  const [prefersValueHeight, setPrefersValueHeight] = useState(false);
  const { heightsM, status: elevationStatus } = useElevation(field);
  const { tree, blockClasses } = useFieldBlocks({ field, grid, layer });
  const orthophoto = useOrthophoto(field.id);
  const [opacity] = useLayerOpacity();

  const doValuesVary = useMemo(() => {
    const firstValue = layer?.values.find(Number.isFinite);
    return Boolean(layer?.values.some((value) => Number.isFinite(value) && value !== firstValue));
  }, [layer]);
  const isElevation = !(prefersValueHeight && doValuesVary);
  const values = isElevation ? heightsM : layer.values;
  // A base would lift the cells off their places in the orthophoto.
  const terrain = useMemo(
    () => ({
      ...createTerrain(tree, { values, isElevation }),
      ...(orthophoto && { baseHeight: 0 }),
    }),
    [tree, values, isElevation, orthophoto],
  );
  const { tiles, orthophotoTiles, attribution } = useGroundTiles(terrain, orthophoto);

  return (
    <View testID="terrain-view" onLayout={onLayout} style={styles.container}>
      {viewport.width > 0 && (
        <TerrainScene
          {...sceneProps}
          field={field}
          layer={layer}
          terrain={terrain}
          blockClasses={blockClasses}
          tiles={tiles}
          orthophotoTiles={orthophotoTiles}
          overlayOpacity={orthophoto && opacity}
          viewport={viewport}
        />
      )}
      {doValuesVary && (
        <Chip
          role="checkbox"
          icon="stats-chart"
          label={t('spatial.terrain.valuesAsHeight')}
          isSelected={prefersValueHeight}
          onPress={() => setPrefersValueHeight(!prefersValueHeight)}
          style={styles.heightChip}
        />
      )}
      <TerrainCaption
        terrain={terrain}
        heightLayer={isElevation ? null : layer}
        elevationStatus={elevationStatus}
        hasElevation={heightsM !== null}
        attribution={attribution}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: SPATIAL_COLORS.backdrop,
    userSelect: 'none',
  },
  heightChip: {
    position: 'absolute',
    top: SPACING.small,
    left: SPACING.small,
    ...SHADOWS.floating,
  },
});
