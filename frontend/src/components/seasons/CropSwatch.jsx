import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';

export default function CropSwatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderRadius: 4, borderWidth: 1, borderColor: COLORS.header },
});
