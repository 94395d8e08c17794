import { getDisplayedSource } from '@barazda/core';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { SOURCE_COLORS } from '../../constants/logColors';
import { RADII } from '../../constants/theme';
import { getEventIcon } from './eventPresentation';

export default function EventIcon({ event }) {
  const { color, backgroundColor } = SOURCE_COLORS[getDisplayedSource(event)];
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { backgroundColor }]}>
      <Icon name={getEventIcon(event)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});
