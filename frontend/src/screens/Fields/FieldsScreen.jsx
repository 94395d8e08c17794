import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import FloatingAddButton from '../../components/FloatingAddButton';
import KeyboardScreen from '../../components/KeyboardScreen';
import LoadingState from '../../components/LoadingState';
import { useFields } from '../../hooks/fields/useFields';
import { useInvitationAcceptance } from '../../hooks/members/useInvitationAcceptance';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import SyncBanner from '../Sync/SyncBanner';
import EmptyFarm from './EmptyFarm';
import FarmOverview from './FarmOverview';

export default function FieldsScreen({ navigation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { fields, status, error } = useFields();
  const openScreen = useCallback(
    (name, params = {}) => navigation.navigate(name, params),
    [navigation],
  );
  useInvitationAcceptance();

  function renderContent() {
    if (status === 'loading') return <LoadingState />;
    if (status === 'error') {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('fields.loadFailed')}
          hint={getErrorMessage(error)}
        />
      );
    }
    if (fields.length === 0) return <EmptyFarm onNavigate={openScreen} />;
    return <FarmOverview fields={fields} onNavigate={openScreen} />;
  }

  return (
    <KeyboardScreen>
      <SyncBanner />
      {renderContent()}
      <FloatingAddButton
        label={t('fields.actions.add')}
        onPress={() => openScreen('FieldEditor')}
      />
    </KeyboardScreen>
  );
}
