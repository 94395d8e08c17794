import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocation } from '../../hooks/location/useLocation';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import MapButton from './MapButton';

/** Asks for one GPS fix, and for permission if needed, then calls `onLocated(position)`. */
export default function MyPositionButton({ onLocated }) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const { requestFix } = useLocation({ isEnabled: false });
  const request = useMutation({
    mutationFn: requestFix,
    onSuccess: (fix) => onLocated(fix.position),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <MapButton
      icon="locate"
      label={t('map.myPosition')}
      isBusy={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}
