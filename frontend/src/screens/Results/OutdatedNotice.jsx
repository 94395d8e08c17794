import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import { SPACING } from '../../constants/theme';

const MAX_NAME_COUNT = 3;

/** Says which fields have changed since their totals were stored. */
export default function OutdatedNotice({ outdatedFields, isRefreshing, isConnected, retry }) {
  const { t } = useTranslation();
  const count = outdatedFields.length;
  if (count === 0) return null;
  if (isRefreshing) {
    const message = t('results.outdated.refreshing', { count });
    return <Banner icon="sync" message={message} style={styles.banner} />;
  }
  const names = outdatedFields.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
  return (
    <Banner
      tone="warning"
      title={t('results.outdated.title', { count })}
      message={t(isConnected ? 'results.outdated.failed' : 'results.outdated.offline', {
        names: names.join(', ') + (count > MAX_NAME_COUNT ? ', …' : ''),
      })}
      actionLabel={t('common.retry')}
      onAction={isConnected && retry}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.page, marginTop: SPACING.small },
});
