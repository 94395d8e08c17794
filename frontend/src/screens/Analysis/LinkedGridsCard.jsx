import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Legend from '../../components/field/Legend';
import { SPACING } from '../../constants/theme';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';
import GridPreview from './GridPreview';

/** `layers` side by side, with the value of the selected cell under each. */
export default function LinkedGridsCard({ title, layers, children, ...previewProps }) {
  const formatLayerValue = useFormatLayerValue();
  const { selectedCellIndex } = previewProps;
  const formatCaption = (layer) =>
    selectedCellIndex === null
      ? layer.symbol
      : `${layer.symbol}: ${formatLayerValue(layer, selectedCellIndex)}`;
  return (
    <Card title={title}>
      <View style={styles.row}>
        {layers.map((layer) => (
          <View key={layer.symbol} style={styles.column}>
            <GridPreview {...previewProps} layer={layer} label={layer.label} />
            <AppText variant="strong" style={styles.caption}>
              {formatCaption(layer)}
            </AppText>
          </View>
        ))}
      </View>
      {layers.map((layer) => (
        <Legend key={layer.symbol} layer={layer} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  column: { flex: 1, gap: SPACING.tiny },
  caption: { textAlign: 'center' },
});
