import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '../../components/FloatingAddButton';
import KeyboardScreen from '../../components/KeyboardScreen';
import { useInvitationAcceptance } from '../../hooks/members/useInvitationAcceptance';
import FarmDropTarget from '../Batches/FarmDropTarget';
import SyncBanner from '../Sync/SyncBanner';
import EmptyFarm from './EmptyFarm';
import FarmLoader from './FarmLoader';
import FarmOverview from './FarmOverview';

export default function FieldsScreen({ navigation }) {
  const { t } = useTranslation();
  const openScreen = useCallback(
    (name, params = {}) => navigation.navigate(name, params),
    [navigation],
  );
  useInvitationAcceptance();

  function renderFarm(fields) {
    if (fields.length === 0) return <EmptyFarm onNavigate={openScreen} />;
    return <FarmOverview fields={fields} onNavigate={openScreen} />;
  }

  return (
    <KeyboardScreen>
      <SyncBanner />
      <FarmLoader>{renderFarm}</FarmLoader>
      <FloatingAddButton
        label={t('fields.actions.add')}
        onPress={() => openScreen('FieldEditor')}
      />
      <FarmDropTarget onNavigate={openScreen} />
    </KeyboardScreen>
  );
}
