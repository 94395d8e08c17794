import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import PanelHeader from '../../components/PanelHeader';
import SheetPanel from '../../components/SheetPanel';
import { COLORS, SPACING } from '../../constants/theme';

const COLLAPSED_HEIGHT = 320;

/**
 * A bottom sheet that leaves the field tappable above it, or with `isInline` a plain panel.
 * `buttons` holds the props of each of its main buttons.
 */
export default function DetailPanel({ isInline, screenHeight, buttons, children, ...headerProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { action, onClose } = headerProps;
  const buttonRow = buttons ? (
    <View style={styles.buttons}>
      {buttons.map((button) => (
        <Button key={button.label} isCompact style={styles.button} {...button} />
      ))}
    </View>
  ) : null;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  if (isInline) {
    return (
      <View style={styles.panel}>
        <PanelHeader {...headerProps} />
        {buttonRow}
        <View style={styles.panelContent}>{children}</View>
      </View>
    );
  }
  return (
    <SheetPanel
      {...headerProps}
      footer={buttonRow}
      height={
        isExpanded ? screenHeight - SPACING.small : Math.min(COLLAPSED_HEIGHT, screenHeight / 2)
      }
      action={
        <>
          {action}
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={t(isExpanded ? 'fieldView.cell.collapse' : 'fieldView.cell.expand')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      }
    >
      {children}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: SPACING.small,
    paddingTop: SPACING.tiny,
    borderTopWidth: 1,
    borderTopColor: COLORS.inputBorder,
  },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  button: { flexGrow: 1, flexShrink: 1 },
  panelContent: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
});
