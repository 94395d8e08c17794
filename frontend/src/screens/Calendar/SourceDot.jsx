import { View } from 'react-native';
import { SOURCE_COLORS } from '../../constants/logColors';

export default function SourceDot({ source, size }) {
  const backgroundColor = SOURCE_COLORS[source].color;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
