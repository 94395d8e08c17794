import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingAddButton';
import ScreenList from '../../components/ScreenList';
import { SPACING } from '../../constants/theme';

/** The matches of `useFieldSearch`. During a search they precede `header`, to clear the keyboard. */
export default function FieldList({ search, header, renderCard }) {
  const { t } = useTranslation();
  if (search.matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('common.noMatches')}
        actionLabel={t('fields.showAll')}
        onAction={() => search.setQuery('')}
      />
    );
  }
  const summary = (
    <View style={[styles.header, header && styles.item]}>
      {header}
      {search.isLocating ? <Banner icon="navigate" message={t('fields.sort.locating')} /> : null}
      <ErrorBanner error={search.locationError} />
    </View>
  );
  return (
    <ScreenList
      key={search.order}
      data={search.matches}
      keyExtractor={(field) => field.id}
      renderItem={({ item }) => renderCard(item, styles.item)}
      ListHeaderComponent={search.query ? null : summary}
      ListFooterComponent={search.query ? summary : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.medium },
  item: { marginBottom: SPACING.medium },
});
