import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FieldOutline from '../../components/field/FieldOutline';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { COLORS, SPACING } from '../../constants/theme';
import { useMarkerSummary } from '../../hooks/markers/useMarkerSummary';
import SyncFailurePanel from '../Sync/SyncFailurePanel';

export default function MarkerCard({ marker, isEditable, onWalkTo, onEdit, onDelete }) {
  const { t } = useTranslation();
  const formatSummary = useMarkerSummary();
  const { name, note, geometry } = marker;
  const isPolygon = marker.kind === 'polygon';
  return (
    <Card style={styles.card}>
      <ListRow
        icon={isPolygon ? <FieldOutline boundary={geometry} size={30} /> : 'location'}
        title={name}
        subtitle={formatSummary(marker)}
        trailing={<SyncBadge syncStatus={marker.syncStatus} />}
      />
      {note ? <AppText>{note}</AppText> : null}
      <SyncFailurePanel recordId={marker.id} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="walk"
          label={t('markers.walkTo')}
          aria-label={t('markers.walkToNamed', { name })}
          onPress={() => onWalkTo(marker)}
          style={styles.mainAction}
        />
        {isEditable ? (
          <>
            <IconButton
              icon="create-outline"
              label={t('markers.editNamed', { name })}
              onPress={() => onEdit(marker)}
            />
            <IconButton
              icon="trash-outline"
              color={COLORS.error}
              label={t('markers.deleteNamed', { name })}
              onPress={() => onDelete(marker)}
            />
          </>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.medium },
  actions: { flexDirection: 'row', gap: SPACING.small },
  mainAction: { flex: 1 },
});
