import { computeCentroid, getCell } from '@barazda/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import PanelHeader from '../../components/PanelHeader';
import SheetPanel from '../../components/SheetPanel';
import { COLORS, SPACING } from '../../constants/theme';
import CellDetail from './CellDetail';

const COLLAPSED_HEIGHT = 320;

/** A bottom sheet that leaves the field tappable above it, or with `isInline` a plain panel. */
export default function CellDetailSheet({
  isInline,
  screenHeight,
  onWalkTo,
  onClose,
  ...detailProps
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const cell = getCell(detailProps.grid, detailProps.cellIndex);
  const title = t('fieldView.cell.title', { cellId: cell.cellId });
  const headerProps = {
    title,
    subtitle: `${cell.centroid[1].toFixed(5)}, ${cell.centroid[0].toFixed(5)}`,
    onClose,
  };
  const walkTo = (name, geometry) =>
    onWalkTo({ name, geometry, position: computeCentroid(geometry) });
  const detail = <CellDetail {...detailProps} onWalkTo={walkTo} />;
  const actions = (
    <View style={styles.actions}>
      <Button
        label={t('fieldView.cell.addEntry')}
        icon="add"
        isCompact
        onPress={() => detailProps.onNavigate('EntryEditor', { cellIndex: detailProps.cellIndex })}
        style={styles.action}
      />
      <Button
        label={t('fieldView.cell.walkTo')}
        icon="walk"
        variant="secondary"
        isCompact
        onPress={() => walkTo(title, cell.polygon)}
        style={styles.action}
      />
    </View>
  );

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
        {actions}
        <View style={styles.panelContent}>{detail}</View>
      </View>
    );
  }
  return (
    <SheetPanel
      {...headerProps}
      footer={actions}
      height={
        isExpanded ? screenHeight - SPACING.small : Math.min(COLLAPSED_HEIGHT, screenHeight / 2)
      }
      action={
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'fieldView.cell.collapse' : 'fieldView.cell.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {detail}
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
  actions: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  action: { flexGrow: 1, flexShrink: 1 },
  panelContent: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
});
