import { computeTrackLengthM } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useWalkDrafts } from '../../hooks/boundaries/useWalkDrafts';
import { useFields } from '../../hooks/fields/useFields';
import { useFormatters } from '../../hooks/useFormatters';
import DiscardTrackButton from '../Boundaries/DiscardTrackButton';

/** The walks that are not saved yet. One whose field is gone opens as a new field. */
export default function WalkDraftsCard({ onNavigate }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatters();
  const { drafts, removeDraft } = useWalkDrafts();
  const { fields } = useFields();
  if (drafts.length === 0) return null;

  function renderDraft({ id, fieldId, details, positions, isFinished, updatedAt }) {
    const field = fields.find((other) => other.id === fieldId);
    const lengthM = computeTrackLengthM(positions);
    const status = t(isFinished ? 'fields.drafts.finished' : 'fields.drafts.paused');
    const screenName = isFinished ? 'FieldEditor' : 'BoundaryWalk';
    return (
      <View key={id} style={styles.row}>
        <ListRow
          icon="walk"
          tone="warning"
          title={details.name?.trim() || field?.name || t('fieldEditor.newTitle')}
          subtitle={`${status} · ${formatDistance(lengthM)}`}
          trailing={null}
          onPress={() => onNavigate(screenName, { draftId: id, fieldId: field?.id })}
          style={styles.link}
        >
          {updatedAt ? <AppText variant="caption">{formatDateTime(updatedAt)}</AppText> : null}
        </ListRow>
        <DiscardTrackButton lengthM={lengthM} onDiscard={() => removeDraft(id)} />
      </View>
    );
  }

  return <Card title={t('fields.drafts.title')}>{drafts.map(renderDraft)}</Card>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
