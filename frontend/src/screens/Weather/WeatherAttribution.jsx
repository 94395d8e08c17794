import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { COLORS, TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';

export default function WeatherAttribution({ weather: { attribution, attributionUrl } }) {
  const { openUrl } = useServices();
  if (!attributionUrl) return <AppText variant="caption">{attribution}</AppText>;
  return (
    <Touchable role="link" onPress={() => openUrl(attributionUrl)} style={styles.link}>
      <AppText variant="caption" color={COLORS.primary} style={styles.linkText}>
        {attribution}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
