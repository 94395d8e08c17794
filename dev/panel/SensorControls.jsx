import AppText from '@barazda/frontend/src/components/AppText';
import CheckboxRow from '@barazda/frontend/src/components/CheckboxRow';
import SegmentedControl from '@barazda/frontend/src/components/SegmentedControl';
import { COLORS, SPACING, TOUCH_TARGET } from '@barazda/frontend/src/constants/theme';
import Slider from '@react-native-community/slider';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import PositionControls from './PositionControls';

const SOURCES = [
  { value: 'simulated', label: 'Simulated' },
  { value: 'device', label: 'This device' },
];
const SLIDERS = [
  { name: 'headingDegrees', label: 'Heading', unit: '°', minimumValue: -180, maximumValue: 180 },
  { name: 'pitchDegrees', label: 'Pitch', unit: '°', minimumValue: -85, maximumValue: 30 },
  { name: 'accuracyM', label: 'Accuracy', unit: ' m', minimumValue: 1, maximumValue: 60 },
  { name: 'noiseDegrees', label: 'Noise', unit: '°', minimumValue: 0, maximumValue: 5 },
];
const FAULTS = [
  { name: 'isCompassPoor', title: 'Poor compass', faultValue: true, normalValue: false },
  {
    name: 'locationPermission',
    title: 'Location denied',
    faultValue: 'denied',
    normalValue: 'granted',
  },
  {
    name: 'locationPermission',
    title: 'Approximate location',
    faultValue: 'approximate',
    normalValue: 'granted',
  },
  {
    name: 'cameraPermission',
    title: 'Camera denied',
    faultValue: 'denied',
    normalValue: 'granted',
  },
];

export default function SensorControls({ simulator, services }) {
  const state = useSyncExternalStore(simulator.subscribe, simulator.getState);
  const { setState } = simulator;

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Sensors"
        options={SOURCES}
        value={state.source}
        onChange={(source) => setState({ source })}
      />
      {state.source === 'simulated' && (
        <>
          <View>
            {SLIDERS.map(({ name, label, unit, ...range }) => (
              <View key={name} style={styles.sliderRow}>
                <AppText
                  variant="label"
                  style={styles.sliderLabel}
                >{`${label} ${state[name] ?? 0}${unit}`}</AppText>
                <Slider
                  {...range}
                  aria-label={label}
                  step={1}
                  value={state[name] ?? 0}
                  onValueChange={(value) => setState({ [name]: value })}
                  minimumTrackTintColor={COLORS.accent}
                  thumbTintColor={COLORS.primary}
                  style={styles.slider}
                />
              </View>
            ))}
          </View>
          <PositionControls state={state} onChange={setState} services={services} />
          <View>
            {FAULTS.map(({ name, title, faultValue, normalValue }) => (
              <CheckboxRow
                key={title}
                title={title}
                isChecked={state[name] === faultValue}
                onChange={(isFaulty) => setState({ [name]: isFaulty ? faultValue : normalValue })}
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.small },
  sliderRow: { flexDirection: 'row', alignItems: 'center' },
  sliderLabel: { width: 120 },
  slider: { flex: 1, height: TOUCH_TARGET },
});
