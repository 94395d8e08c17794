import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import FloatingAddButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingAddButton';
import LoadingState from '../../components/LoadingState';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '../../components/OptionList';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { createWalkParams } from '../../hooks/markers/useWalkTarget';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useBottomInset } from '../../hooks/useBottomInset';
import { matchesSearch } from '../../utils/searchText';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';
import MarkerCard from './MarkerCard';
import MarkersErrorState from './MarkersErrorState';

function MarkersScreen({ navigation, field, canEdit }) {
  const { t } = useTranslation();
  const fieldId = field.id;
  const paddingBottom = FLOATING_BUTTON_CLEARANCE + useBottomInset();
  const { markers, status, error } = useMarkers(fieldId);
  const { canModify, deleteMarker } = useRecordActions(field);
  const confirmAndDeleteMarker = useConfirmedDeletion('markers.delete', deleteMarker);
  const [query, setQuery] = useState('');

  const addMarker = () => navigation.navigate('MarkerEditor', { fieldId });
  const addProps = canEdit && { actionLabel: t('markers.add'), onAction: addMarker };
  const editMarker = ({ id }) => navigation.navigate('MarkerEditor', { fieldId, markerId: id });
  const walkToMarker = (marker) =>
    navigation.popTo('FieldView', { fieldId, ...createWalkParams(marker) }, { merge: true });

  if (status === 'loading') return <LoadingState />;
  if (status === 'error') return <MarkersErrorState error={error} {...addProps} />;
  if (markers.length === 0) {
    return (
      <View style={styles.screen}>
        <SyncBanner />
        <EmptyState
          icon="location-outline"
          title={t('markers.empty.title')}
          hint={t('markers.empty.hint')}
          {...addProps}
        />
      </View>
    );
  }
  return (
    <View style={styles.screen}>
      <SyncBanner />
      <View style={styles.list}>
        {markers.length > MAX_OPTIONS_WITHOUT_SEARCH || query ? (
          <SearchField
            label={t('markers.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        ) : null}
        <ScreenList
          data={markers.filter(({ name, note }) => matchesSearch(`${name} ${note ?? ''}`, query))}
          keyExtractor={(marker) => marker.id}
          renderItem={({ item }) => (
            <MarkerCard
              marker={item}
              isEditable={canModify(item)}
              onWalkTo={walkToMarker}
              onEdit={editMarker}
              onDelete={confirmAndDeleteMarker}
            />
          )}
          ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatches')} />}
          contentContainerStyle={{ padding: SPACING.page, paddingBottom }}
        />
      </View>
      {canEdit ? <FloatingAddButton label={t('markers.add')} onPress={addMarker} /> : null}
    </View>
  );
}

export default withField(MarkersScreen);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { ...READABLE_STYLE, flex: 1 },
  search: { marginHorizontal: SPACING.page, marginTop: SPACING.medium },
});
