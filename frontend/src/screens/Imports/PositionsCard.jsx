import { buildGeometryPath, computeBounds, createLocalFrame } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { describeOutsideShare } from './PositionWarning';

const PLOT_HEIGHT = 220;
// The view widens to points within this many half-extents of the centre, so the field stays legible.
const MAX_VIEW_EXTENT_RATIO = 5;
const MAX_LARGE_POINT_COUNT = 100;

function buildPaths(boundary, positions, width) {
  const [west, south, east, north] = computeBounds(boundary);
  const { toLocal } = createLocalFrame([(west + east) / 2, (south + north) / 2]);
  const corners = [toLocal([west, south]), toLocal([east, north])];
  const maxDistanceM = MAX_VIEW_EXTENT_RATIO * Math.max(...corners[1]);
  const nearPositions = positions.filter(
    (position) => Math.hypot(...toLocal(position)) < maxDistanceM,
  );
  const points = [...corners, ...nearPositions.map((position) => toLocal(position))];
  const [xRange, yRange] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { centerM: (min + max) / 2, extentM: max - min };
  });
  const scale = Math.min(
    (width - 2 * SPACING.page) / xRange.extentM,
    (PLOT_HEIGHT - 2 * SPACING.page) / yRange.extentM,
  );
  const projectPosition = (position) => {
    const [eastM, northM] = toLocal(position);
    return [
      width / 2 + (eastM - xRange.centerM) * scale,
      PLOT_HEIGHT / 2 - (northM - yRange.centerM) * scale,
    ];
  };
  return {
    boundaryPath: buildGeometryPath(boundary, projectPosition),
    // A very short segment with round caps is a dot, so that all points are one path.
    pointsPath: nearPositions
      .map(projectPosition)
      .map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`)
      .join(''),
  };
}

export default function PositionsCard({ boundary, positionCheck }) {
  const { t } = useTranslation();
  const [{ width }, onLayout] = useLayoutSize();
  const positions = positionCheck?.positions;
  const paths = useMemo(
    () => (positions && width > 0 ? buildPaths(boundary, positions, width) : null),
    [boundary, positions, width],
  );
  if (!positionCheck) return null;

  const description = describeOutsideShare(t, positionCheck.outsideShare);
  return (
    <Card title={t('mapping.positions.title')}>
      <View
        role="img"
        aria-label={t('mapping.positions.plot')}
        style={styles.plot}
        onLayout={onLayout}
      >
        {paths ? (
          <Svg width={width} height={PLOT_HEIGHT}>
            <Path
              d={paths.boundaryPath}
              fill={COLORS.tint}
              fillRule="evenodd"
              stroke={COLORS.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {paths.pointsPath ? (
              <Path
                d={paths.pointsPath}
                stroke={COLORS.info}
                strokeLinecap="round"
                strokeWidth={positions.length > MAX_LARGE_POINT_COUNT ? 3 : 7}
              />
            ) : null}
          </Svg>
        ) : null}
      </View>
      {positionCheck.isSuspect ? null : <AppText variant="secondary">{description}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, borderRadius: RADII.input, backgroundColor: COLORS.page },
});
