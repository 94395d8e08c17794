import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import SectionTitle from './SectionTitle';

export default function PanelHeader({ title, subtitle, action, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <SectionTitle numberOfLines={2}>{title}</SectionTitle>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {action}
      <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.page,
    paddingRight: 6,
    paddingVertical: SPACING.tiny,
  },
  titles: { flex: 1 },
});
