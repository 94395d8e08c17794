import { findSeason } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';
import HeaderTitle from '../HeaderTitle';
import FieldMenuSheet from './FieldMenuSheet';

function FieldTitle({ field, grid, seasonTitle }) {
  const { t } = useTranslation();
  const { formatArea, formatNumber } = useFormatters();
  const cellCountText = t('fieldView.cellCount', {
    count: grid.cellCount,
    formattedCount: formatNumber(grid.cellCount),
  });
  return (
    <HeaderTitle
      title={field.name}
      subtitle={[formatArea(field.areaHa), seasonTitle, cellCountText].filter(Boolean).join(' · ')}
      actionCount={2}
    />
  );
}

/** A machine's map is never headed with the crop of another season. */
function findLayerSeason(field, layer) {
  if (!layer) return field.currentSeason;
  if (layer.operation) return field.seasons.find(({ id }) => id === layer.operation.seasonId);
  const { lastDayKey: dayKey, operationType } = layer.period;
  const { season } = findSeason(field, { dayKey, operationType });
  return season ?? (layer.selection.source === 'machine' ? null : field.currentSeason);
}

/** Fills the navigation header and renders the menu that it opens. */
function FieldHeader({ field, grid, layer, isOwner, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const season = findLayerSeason(field, layer);
  const seasonTitle = season && t('seasons.title', season);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: field.name,
      headerTitle: () => <FieldTitle field={field} grid={grid} seasonTitle={seasonTitle} />,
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
  }, [navigation, field, grid, seasonTitle, onNavigate, t]);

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

export default memo(FieldHeader);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
