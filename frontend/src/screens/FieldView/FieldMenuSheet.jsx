import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useFieldActions } from '../../hooks/fields/useFieldActions';
import { useLeaveField } from '../../hooks/members/useMemberships';
import SharedFieldRows from '../Members/SharedFieldRows';

const LINKS = [
  { routeName: 'Rotation', icon: 'leaf-outline', labelKey: 'rotation' },
  { routeName: 'Weather', icon: 'partly-sunny-outline', labelKey: 'weather' },
  { routeName: 'Scouting', icon: 'footsteps-outline', labelKey: 'scouting' },
  { routeName: 'Sampling', icon: 'flask-outline', labelKey: 'sampling' },
  { routeName: 'Zones', icon: 'shapes-outline', labelKey: 'zones' },
  { routeName: 'Prescriptions', icon: 'color-fill-outline', labelKey: 'prescriptions' },
  { routeName: 'Export', icon: 'download-outline', labelKey: 'export' },
  { routeName: 'FieldEditor', icon: 'create-outline', labelKey: 'edit', isOwnerOnly: true },
];

export default function FieldMenuSheet({ isOpen, field, isOwner, onNavigate, onRemoved, onClose }) {
  const { t } = useTranslation();
  const { confirmAndDeleteField } = useFieldActions();
  const confirmAndLeaveField = useLeaveField();

  function openLink(routeName) {
    onClose();
    onNavigate(routeName);
  }

  async function removeField(confirmAndRemoveField) {
    onClose();
    if (await confirmAndRemoveField(field)) onRemoved();
  }

  return (
    <Sheet isOpen={isOpen} title={field.name} onClose={onClose}>
      {LINKS.filter((link) => isOwner || !link.isOwnerOnly).map(({ routeName, icon, labelKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(`fieldView.menu.${labelKey}`)}
          onPress={() => openLink(routeName)}
        />
      ))}
      {isOwner ? (
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('fieldView.menu.delete')}
          trailing={null}
          onPress={() => removeField(confirmAndDeleteField)}
        />
      ) : (
        <SharedFieldRows field={field} onLeave={() => removeField(confirmAndLeaveField)} />
      )}
    </Sheet>
  );
}
