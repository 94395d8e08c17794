import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';

export default function CellValueSection({ layerState: { layer }, cellIndex, children }) {
  const formatLayerValue = useFormatLayerValue();
  return (
    <>
      <View>
        <AppText variant="secondary">{layer.label}</AppText>
        <AppText variant="statistic" testID="cell-value">
          {formatLayerValue(layer, cellIndex)}
        </AppText>
      </View>
      {children}
    </>
  );
}
