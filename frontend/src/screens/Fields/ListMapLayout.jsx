import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { RADII, SPACING } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** `list` and `map` side by side on a wide screen, otherwise one at a time under `toolbar`. */
export default function ListMapLayout({ toolbar, list, map }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const [isMapSelected, setIsMapSelected] = useState(false);
  return (
    <View style={styles.columns}>
      <View style={isWideLayout ? styles.sidebar : styles.column}>
        <View style={styles.toolbar}>
          {toolbar}
          {isWideLayout ? null : (
            <Button
              isCompact
              variant="secondary"
              icon={isMapSelected ? 'list' : 'map-outline'}
              label={isMapSelected ? t('fields.map.showList') : t('fields.map.showMap')}
              onPress={() => setIsMapSelected(!isMapSelected)}
              style={styles.toggle}
            />
          )}
        </View>
        {isMapSelected && !isWideLayout ? map : list}
      </View>
      {isWideLayout ? map : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidebar: { width: 420 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
  },
  toggle: { borderRadius: RADII.pill },
});
