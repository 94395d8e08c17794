import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingAddButton';
import ScrollScreen from '../../components/ScrollScreen';
import { SPACING } from '../../constants/theme';
import UnfinishedBatchesCard from '../Batches/UnfinishedBatchesCard';
import VerificationNotice from './VerificationNotice';
import WalkDraftsCard from './WalkDraftsCard';

export default function EmptyFarm({ onNavigate }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen contentStyle={styles.content}>
      <VerificationNotice />
      <UnfinishedBatchesCard />
      <WalkDraftsCard onNavigate={onNavigate} />
      <EmptyState
        icon="map-outline"
        title={t('fields.empty.title')}
        hint={t('fields.empty.hint')}
        style={styles.prompt}
      >
        <View style={styles.actions}>
          <Button
            icon="cloud-upload-outline"
            label={t('batches.action')}
            onPress={() => onNavigate('FarmUploads')}
          />
          <Button
            variant="secondary"
            icon="pencil"
            label={t('fields.actions.draw')}
            onPress={() => onNavigate('FieldEditor')}
          />
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('fields.actions.import')}
            onPress={() => onNavigate('BoundaryImport')}
          />
          <Button
            variant="secondary"
            icon="walk"
            label={t('fields.actions.walk')}
            onPress={() => onNavigate('BoundaryWalk')}
          />
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  prompt: { padding: 0 },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.small, marginTop: SPACING.medium },
});
