import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFieldActions } from '../../hooks/fields/useFieldActions';
import { useLeaveField } from '../../hooks/members/useMemberships';
import SharedFieldRows from '../Members/SharedFieldRows';

const LINK_GROUPS = {
  fieldwork: [
    { routeName: 'Weather', icon: 'partly-sunny-outline', labelKey: 'weather' },
    { routeName: 'Scouting', icon: 'footsteps-outline', labelKey: 'scouting' },
    { routeName: 'Sampling', icon: 'flask-outline', labelKey: 'sampling' },
  ],
  planning: [
    { routeName: 'Rotation', icon: 'leaf-outline', labelKey: 'rotation' },
    { routeName: 'Zones', icon: 'shapes-outline', labelKey: 'zones' },
    { routeName: 'Prescriptions', icon: 'color-fill-outline', labelKey: 'prescriptions' },
  ],
  management: [
    { routeName: 'Export', icon: 'download-outline', labelKey: 'export' },
    { routeName: 'FieldEditor', icon: 'create-outline', labelKey: 'edit', isOwnerOnly: true },
  ],
};

function LinkGroup({ title, links, onOpen }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="label">{title}</AppText>
      <View style={styles.tiles}>
        {links.map(({ routeName, icon, labelKey }) => (
          <Touchable key={routeName} onPress={() => onOpen(routeName)} style={styles.tile}>
            <Icon name={icon} size={24} color={COLORS.primaryDark} />
            <AppText
              variant="caption"
              color={COLORS.text}
              maxFontSizeMultiplier={1.15}
              style={styles.tileLabel}
            >
              {t(`fieldView.menu.${labelKey}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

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
      {Object.entries(LINK_GROUPS).map(([groupKey, links]) => (
        <LinkGroup
          key={groupKey}
          title={t(`fieldView.menu.groups.${groupKey}`)}
          links={links.filter((link) => isOwner || !link.isOwnerOnly)}
          onOpen={openLink}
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

const styles = StyleSheet.create({
  group: { gap: SPACING.tiny },
  tiles: { flexDirection: 'row', gap: SPACING.small },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.small,
    borderRadius: RADII.input,
    backgroundColor: COLORS.tint,
  },
  tileLabel: { fontWeight: '600', textAlign: 'center' },
});
