import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { SPACING } from '../../constants/theme';

/** A value whose `label` is shown as an icon and read out by screen readers. */
export default function WeatherValue({ icon, label, value, iconColor, color }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Icon name={icon} size={15} color={iconColor ?? color} />
      <AppText variant="label" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
