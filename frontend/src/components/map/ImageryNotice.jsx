import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** Says why there is no imagery and, unless the device is offline, links to its settings. */
export default function ImageryNotice({ notice }) {
  const { t } = useTranslation();
  // A map inside a sheet has no navigation context.
  const navigation = useContext(NavigationContext);
  const isLink = Boolean(navigation) && notice !== 'offline';
  const pill = (
    <View style={styles.pill}>
      <AppText variant="caption" color={COLORS.text} style={isLink && styles.link}>
        {t(`map.notice.${notice}`)}
      </AppText>
    </View>
  );
  if (!isLink) return pill;
  return (
    <Touchable onPress={() => navigation.navigate('MapSettings')} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'flex-end' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADII.input,
    backgroundColor: MAP_COLORS.panel,
  },
  link: { color: COLORS.primaryDark, fontWeight: '700', textDecorationLine: 'underline' },
});
