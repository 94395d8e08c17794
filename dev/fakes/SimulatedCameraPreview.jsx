import { estimateFocalLengthPx, wrapDegrees } from '@barazda/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Rect, Stop } from 'react-native-svg';

const TREES = Array.from({ length: 240 }, (_, index) => ({
  bearingDegrees: index * 1.5,
  radius: 0.013 + 0.005 * Math.sin(index * 12.9),
})).filter((_, index) => Math.sin(index * 0.21) + Math.sin(index * 0.53) > -0.2);

const computeTangent = (degrees) => Math.tan((degrees * Math.PI) / 180);

/** A drawn landscape whose horizon follows the simulated heading and pitch. */
export default function SimulatedCameraPreview({ headingDegrees, pitchDegrees }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const screen = useWindowDimensions();
  const focalLengthPx = estimateFocalLengthPx({ width, height }, screen.width > screen.height);
  const horizonY = height / 2 + focalLengthPx * computeTangent(pitchDegrees);
  const groundY = Math.min(height, Math.max(0, horizonY));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="simulatedSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#5B9BD8" />
            <Stop offset="1" stopColor="#DDEBF3" />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={groundY} fill="url(#simulatedSky)" />
        {TREES.map(({ bearingDegrees, radius }) => {
          const offsetDegrees = wrapDegrees(bearingDegrees - headingDegrees);
          if (Math.abs(offsetDegrees) > 45) return null;
          const x = width / 2 + focalLengthPx * computeTangent(offsetDegrees);
          const radiusPx = radius * focalLengthPx;
          return (
            <Ellipse
              key={bearingDegrees}
              cx={x}
              cy={horizonY}
              rx={radiusPx * 1.4}
              ry={radiusPx * 1.6}
              fill="#5F7F66"
            />
          );
        })}
        <Rect y={groundY} width={width} height={height - groundY} fill="#66733F" />
      </Svg>
    </View>
  );
}
