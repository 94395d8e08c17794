import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useLayerOpacity } from '../../hooks/map/useLayerOpacity';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** A round map button that widens into the slider for the opacity of layers over an orthophoto. */
export default function OpacityControl() {
  const { t } = useTranslation();
  const [opacity, setOpacity] = useLayerOpacity();
  const [isOpen, setIsOpen] = useState(false);
  const percent = Math.round(100 * opacity);
  const closedIcon = percent === 0 ? 'eye-off-outline' : 'contrast-outline';
  return (
    <View style={styles.pill}>
      {isOpen ? (
        <>
          <AppText variant="label" style={styles.value}>{`${percent}%`}</AppText>
          <Slider
            aria-label={t('orthophotos.opacity')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            value={percent}
            step={10}
            minimumValue={0}
            maximumValue={100}
            tapToSeek
            onValueChange={(value) => setOpacity(value / 100)}
            minimumTrackTintColor={COLORS.accent}
            maximumTrackTintColor={COLORS.noData}
            thumbTintColor={COLORS.primary}
            style={styles.slider}
          />
        </>
      ) : null}
      <IconButton
        icon={isOpen ? 'checkmark' : closedIcon}
        label={t('orthophotos.opacity')}
        aria-expanded={isOpen}
        color={COLORS.text}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    ...SHADOWS.floating,
  },
  value: { minWidth: TOUCH_TARGET, marginLeft: SPACING.page },
  slider: { width: 150, height: TOUCH_TARGET },
});
