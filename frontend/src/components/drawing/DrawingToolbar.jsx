import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, READABLE_STYLE, SPACING, TOUCH_TARGET } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

function getHintKey({ kind, rings, activeRingIndex, selectedVertex, geometry }) {
  if (kind === 'point') return geometry ? 'movePoint' : 'placePoint';
  if (selectedVertex) return 'moveVertex';
  if (activeRingIndex > 0) return 'drawHole';
  if (rings[0].length === 0) return 'firstVertex';
  return geometry ? 'adjust' : 'nextVertex';
}

function getHoleTool(drawing) {
  if (drawing.activeRingIndex > 0) {
    return { name: 'finishHole', icon: 'checkmark-circle', onPress: drawing.finishHole };
  }
  if (drawing.selectedVertex?.ringIndex > 0) {
    return {
      name: 'deleteHole',
      icon: 'close-circle-outline',
      onPress: drawing.deleteSelectedHole,
    };
  }
  return {
    name: 'addHole',
    icon: 'cut-outline',
    onPress: drawing.startHole,
    isDisabled: !drawing.geometry,
  };
}

function listTools(drawing, canAddHoles) {
  return [
    {
      name: 'undo',
      icon: 'arrow-undo-outline',
      onPress: drawing.undoEdit,
      isDisabled: !drawing.canUndo,
    },
    drawing.kind === 'polygon' && {
      name: 'deleteVertex',
      icon: 'remove-circle-outline',
      onPress: drawing.deleteSelectedVertex,
      isDisabled: !drawing.selectedVertex,
    },
    canAddHoles && getHoleTool(drawing),
    {
      name: 'clear',
      icon: 'refresh-outline',
      onPress: () => drawing.setGeometry(null),
      isDisabled: drawing.rings.every((ring) => ring.length === 0),
    },
  ].filter(Boolean);
}

/**
 * The next step and the tools of a `useDrawing` result, for the edge of its map. The height is
 * constant, because a change would move the map under the user's finger.
 */
export default function DrawingToolbar({ drawing, canAddHoles = false }) {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <AppText
        variant="caption"
        role="status"
        color={COLORS.primaryDark}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.hint}
      >
        {t(`drawing.hint.${getHintKey(drawing)}`)}
      </AppText>
      <View style={styles.tools}>
        {listTools(drawing, canAddHoles).map(({ name, icon, onPress, isDisabled }) => (
          <Touchable
            key={name}
            aria-label={t(`drawing.${name}`)}
            isDisabled={isDisabled}
            onPress={onPress}
            style={styles.tool}
          >
            <Icon name={icon} color={COLORS.label} />
            <AppText variant="caption" color={COLORS.label} numberOfLines={1} adjustsFontSizeToFit>
              {t(`drawing.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderBottomWidth: 1, borderColor: COLORS.inputBorder, backgroundColor: COLORS.card },
  hint: {
    paddingHorizontal: SPACING.small,
    paddingVertical: 5,
    textAlign: 'center',
    fontWeight: '600',
    backgroundColor: COLORS.tint,
  },
  tools: { ...READABLE_STYLE, flexDirection: 'row' },
  tool: {
    flex: 1,
    minHeight: TOUCH_TARGET + SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
