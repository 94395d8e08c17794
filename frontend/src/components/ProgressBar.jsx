import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import InputGroup from './InputGroup';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ label, progress, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <InputGroup label={label} style={style}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, backgroundColor: COLORS.inputBorder },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.primary },
});
