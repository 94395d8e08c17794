import { estimateFocalLengthPx, RADIANS_PER_DEGREE, wrapDegrees } from '@barazda/core';
import { useLayoutSize } from '@barazda/frontend/src/hooks/useLayoutSize';
import { range } from 'd3-array';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const EYE_HEIGHT_M = 1.6;
const ROW_BEARING_DEGREES = 8.5;
const ROW_OFFSETS_M = range(-30, 30, 0.5);
const ROW_LENGTH_M = 150;

// Ellipses on the sky: `rise` and the radii are tangents of angles.
const TREES = range(240)
  .filter((index) => Math.sin(index * 0.21) + Math.sin(index * 0.53) > -0.2)
  .map((index) => ({
    bearing: index * 1.5,
    rise: 0,
    radiusX: 0.018,
    radiusY: 0.02 + 0.008 * Math.sin(index * 2.3),
  }));
const CLOUDS = range(45).map((index) => ({
  bearing: Math.floor(index / 3) * 24 + (index % 3) * 2.6,
  rise: 0.15 + 0.07 * Math.sin(Math.floor(index / 3) * 2.1) + (index % 3 === 1 ? 0.012 : 0),
  radiusX: 0.06,
  radiusY: 0.014,
}));
const GRADIENTS = {
  simulatedSky: [{ stopColor: '#5B9BD8' }, { stopColor: '#DDEBF3' }],
  simulatedHaze: [{ stopColor: '#93A56B' }, { stopColor: '#93A56B', stopOpacity: 0 }],
};

/** A drawn landscape that follows the simulated heading and pitch. */
export default function SimulatedCameraPreview({ headingDegrees, pitchDegrees }) {
  const [{ width, height }, onLayout] = useLayoutSize();
  const screen = useWindowDimensions();
  const focalLengthPx = estimateFocalLengthPx({ width, height }, screen.width > screen.height);
  const pitch = pitchDegrees * RADIANS_PER_DEGREE;
  const horizonY = height / 2 + focalLengthPx * Math.tan(pitch);
  const groundY = Math.min(height, Math.max(0, horizonY));

  function formatEllipse({ bearing, rise, radiusX, radiusY }) {
    const offset = wrapDegrees(bearing - headingDegrees) * RADIANS_PER_DEGREE;
    if (Math.abs(offset) > 1) return '';
    const [x, y, rx, ry] = [Math.tan(offset), rise, radiusX, radiusY].map(
      (value) => value * focalLengthPx,
    );
    return `M${width / 2 + x - rx} ${horizonY - y}a${rx} ${ry} 0 0 0 ${2 * rx} 0a${rx} ${ry} 0 0 0 ${-2 * rx} 0`;
  }

  function projectRowPoint(offsetM, aheadM) {
    const angle = (headingDegrees - ROW_BEARING_DEGREES) * RADIANS_PER_DEGREE;
    const rightM = (offsetM - aheadM * Math.sin(angle)) / Math.cos(angle);
    const downM = aheadM * Math.sin(pitch) + EYE_HEIGHT_M * Math.cos(pitch);
    const scale = focalLengthPx / (aheadM * Math.cos(pitch) - EYE_HEIGHT_M * Math.sin(pitch));
    return `${width / 2 + rightM * scale} ${height / 2 + downM * scale}`;
  }

  function formatRow(offsetM) {
    const nearM = (0.5 + EYE_HEIGHT_M * Math.sin(pitch)) / Math.cos(pitch);
    const corners = [
      [0, nearM],
      [0, ROW_LENGTH_M],
      [0.32, ROW_LENGTH_M],
      [0.32, nearM],
    ];
    return `M${corners.map(([acrossM, aheadM]) => projectRowPoint(offsetM + acrossM, aheadM)).join('L')}z`;
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <Defs>
          {Object.entries(GRADIENTS).map(([id, stops]) => (
            <LinearGradient key={id} id={id} x1="0" y1="0" x2="0" y2="1">
              {stops.map((stop, offset) => (
                <Stop key={offset} offset={offset} {...stop} />
              ))}
            </LinearGradient>
          ))}
        </Defs>
        <Rect width={width} height={groundY} fill="url(#simulatedSky)" />
        <Path d={CLOUDS.map(formatEllipse).join('')} fill="#FFFFFF" fillOpacity={0.6} />
        <Path d={TREES.map(formatEllipse).join('')} fill="#5F7F66" />
        <Rect y={groundY} width={width} height={height - groundY} fill="#6B5F48" />
        <Path d={ROW_OFFSETS_M.map(formatRow).join('')} fill="#738C50" />
        <Rect y={horizonY} width={width} height={focalLengthPx * 0.3} fill="url(#simulatedHaze)" />
      </Svg>
    </View>
  );
}
