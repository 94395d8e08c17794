import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useServices } from '../../hooks/useServices';

/** Asks for location access or, once it is denied, opens the settings where the platform can. */
export default function LocationPermissionButton({ permission, onRequest }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const action = { undetermined: onRequest, denied: location.openSettings }[permission];
  if (!action) return null;
  return (
    <Button
      isCompact
      variant="text"
      label={t(`spatial.permissionAction.${permission}`)}
      onPress={() => action()}
    />
  );
}
