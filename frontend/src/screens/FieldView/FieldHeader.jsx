import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import FieldMenuSheet from './FieldMenuSheet';

/** Points taken by the back button and the two actions. */
const HEADER_BUTTONS_WIDTH = 164;

function FieldTitle({ field, grid }) {
  const { t } = useTranslation();
  const { formatArea, formatNumber } = useFormatters();
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const cellCountText = t('fieldView.cellCount', {
    count: grid.cellCount,
    formattedCount: formatNumber(grid.cellCount),
  });
  return (
    <View style={{ maxWidth }}>
      <AppText
        variant="title"
        role="heading"
        color={COLORS.lime}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.name}
      >
        {field.name}
      </AppText>
      <AppText variant="caption" color={COLORS.tint} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {[formatArea(field.areaHa), cellCountText, field.crop].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

/** Fills the navigation header and renders the menu that it opens. */
export default function FieldHeader({ field, grid, isOwner, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: field.name,
      headerTitle: () => <FieldTitle field={field} grid={grid} />,
      headerRight: () => (
        <View style={styles.actions}>
          <IconButton
            icon="location-outline"
            variant="header"
            label={t('fieldView.markers')}
            onPress={() => onNavigate('Markers')}
          />
          <IconButton
            icon="ellipsis-vertical"
            variant="header"
            label={t('fieldView.menu.title')}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, field, grid, onNavigate, t]);

  return (
    <FieldMenuSheet
      isOpen={isMenuOpen}
      field={field}
      isOwner={isOwner}
      onNavigate={onNavigate}
      onRemoved={navigation.popToTop}
      onClose={() => setIsMenuOpen(false)}
    />
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 20, lineHeight: 24 },
  actions: { flexDirection: 'row' },
});
