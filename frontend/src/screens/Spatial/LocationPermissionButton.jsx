import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useServices } from '../../hooks/useServices';

/** Asks for location access or, if it is denied or approximate, opens the phone's settings. */
export default function LocationPermissionButton({ permission, onRequest }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const canRequest = permission === 'undetermined';
  const action = canRequest ? onRequest : location.openSettings;
  if (!permission || permission === 'granted' || !action) return null;
  return (
    <Button
      isCompact
      variant="text"
      label={t(canRequest ? 'spatial.allowLocation' : 'spatial.openSettings')}
      onPress={() => action()}
    />
  );
}
