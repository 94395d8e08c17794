import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';

export default function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.medium },
  label: { flex: 1 },
  value: { maxWidth: '62%', textAlign: 'right' },
});
