import { MAX_ACCURACY_M, MAX_ON_SITE_DISTANCE_M } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import LocationPermissionButton from './LocationPermissionButton';

/** Says why AR is disabled. `status` comes from `useOnSiteStatus`. */
export default function OnSiteNotice({ status, style }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (status.isOnSite) return null;
  const { reason, distanceM, accuracyM, permission, requestPermission } = status;

  return (
    <View style={[styles.notice, style]}>
      <Icon name="location-outline" size={15} color={COLORS.secondary} />
      <AppText variant="caption" color={COLORS.label} style={styles.text}>
        {t(`spatial.offSite.${reason}`, {
          figure: formatDistance(distanceM ?? accuracyM),
          limit: formatDistance(reason === 'distance' ? MAX_ON_SITE_DISTANCE_M : MAX_ACCURACY_M),
        })}
      </AppText>
      <LocationPermissionButton permission={permission} onRequest={requestPermission} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
