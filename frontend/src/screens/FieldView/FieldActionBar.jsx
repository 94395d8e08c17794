import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';

const EDITORS = ['owner', 'member'];
const ACTIONS = [
  { routeName: 'EntryEditor', icon: 'add-circle', labelKey: 'addEntry', roles: EDITORS },
  { routeName: 'MarkerEditor', icon: 'pin-outline', labelKey: 'addMarker', roles: EDITORS },
  { routeName: 'Calendar', icon: 'calendar-outline', labelKey: 'calendar' },
  { routeName: 'Uploads', icon: 'cloud-upload-outline', labelKey: 'uploads' },
  { routeName: 'Analysis', icon: 'stats-chart-outline', labelKey: 'analysis' },
  { routeName: 'Members', icon: 'people-outline', labelKey: 'members', roles: ['owner'] },
];

function FieldActionBar({ field, onNavigate }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {ACTIONS.filter(({ roles }) => !roles || roles.includes(field.role)).map(
        ({ routeName, icon, labelKey }) => (
          <Touchable key={routeName} onPress={() => onNavigate(routeName)} style={styles.action}>
            <Icon name={icon} size={22} />
            <AppText
              variant="caption"
              color={COLORS.label}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`fieldView.actions.${labelKey}`)}
            </AppText>
          </Touchable>
        ),
      )}
    </View>
  );
}

export default memo(FieldActionBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.tiny,
    borderTopWidth: 1,
    borderTopColor: COLORS.inputBorder,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
