import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Legend from '../../components/field/Legend';
import SelectButton from '../../components/SelectButton';
import Sheet from '../../components/Sheet';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import DaySlider from './DaySlider';
import LayerControls from './LayerControls';

/** Mode, layer, legend and date. They float over the sky, since the field lies below the horizon. */
export default function ArToolbar({ field, modeControl, layerState, onNavigate }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { source, choice, layer } = layerState;

  function openScreen(...route) {
    setIsSheetOpen(false);
    onNavigate(...route);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.modes}>{modeControl}</View>
      <SelectButton
        label={t('fieldView.layer')}
        text={choice?.metric.label ?? t(`fieldView.sources.${source}`)}
        icon="layers-outline"
        onPress={() => setIsSheetOpen(true)}
        style={styles.layer}
      />
      {layer ? (
        <View style={[styles.legend, layer.metric.isUndated && styles.undatedLegend]}>
          {layer.metric.isUndated ? (
            <Legend layer={layer} />
          ) : (
            <DaySlider
              layerState={layerState}
              renderTrack={(label) => <Legend layer={{ ...layer, label }} />}
            />
          )}
        </View>
      ) : null}
      <Sheet isOpen={isSheetOpen} title={field.name} onClose={() => setIsSheetOpen(false)}>
        <LayerControls field={field} layerState={layerState} onNavigate={openScreen} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 6,
    pointerEvents: 'box-none',
  },
  modes: { width: 164 },
  layer: { flexGrow: 1, flexBasis: 140, minHeight: 46, borderRadius: RADII.pill },
  legend: {
    flexGrow: 1,
    flexBasis: 300,
    paddingLeft: SPACING.small,
    paddingVertical: 2,
    borderRadius: RADII.button,
    backgroundColor: COLORS.card,
  },
  undatedLegend: { paddingRight: SPACING.small },
});
