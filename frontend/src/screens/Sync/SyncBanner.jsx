import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { SPACING, TONES, TOUCH_TARGET } from '../../constants/theme';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';

const APPEARANCES = {
  offline: { ...TONES.warning, icon: 'cloud-offline' },
  syncing: { ...TONES.info, icon: 'cloud-upload' },
  failed: TONES.error,
  superseded: TONES.warning,
  replaced: TONES.warning,
};

/** A full-width strip for being offline and for unsynced records. Otherwise it renders nothing. */
export default function SyncBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, count } = useSyncSummary();
  if (!state) return null;

  const { color, backgroundColor, icon } = APPEARANCES[state];
  const message = count > 0 ? t(`sync.banner.${state}`, { count }) : t('sync.banner.savedData');
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  return (
    <View role="status" style={[{ backgroundColor }, style]}>
      {count > 0 ? (
        <Touchable
          aria-label={message}
          onPress={() => navigation.navigate('UnsyncedRecords')}
          style={[styles.row, styles.button]}
        >
          {content}
          <Icon name="chevron-forward" size={18} color={color} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: 6,
  },
  button: { minHeight: TOUCH_TARGET },
  message: { flex: 1 },
});
