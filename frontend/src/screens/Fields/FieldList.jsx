import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingAddButton';
import { SPACING } from '../../constants/theme';
import FieldCard from './FieldCard';

/** FlashList otherwise follows the first visible row to its new index after sorting. */
const FIXED_SCROLL_POSITION = { disabled: true };

/** The matches of `search`, from `useFieldSearch`, under `header`. */
export default function FieldList({ search, header, onOpenField }) {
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
  return (
    <FlashList
      key={search.order}
      data={search.matches}
      keyExtractor={(field) => field.id}
      renderItem={({ item }) => (
        <FieldCard
          field={item}
          position={search.position}
          onOpen={onOpenField}
          style={styles.item}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.header, styles.item]}>
          {header}
          {search.isLocating ? (
            <Banner icon="navigate" message={t('fields.sort.locating')} />
          ) : null}
          <ErrorBanner error={search.locationError} />
        </View>
      }
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.medium },
  item: { marginBottom: SPACING.medium },
});
