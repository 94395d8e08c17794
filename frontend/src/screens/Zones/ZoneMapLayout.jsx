import { createZoneLayer } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import GridMap from '../../components/field/GridMap';
import KeyboardScreen from '../../components/KeyboardScreen';
import ScreenFooter from '../../components/ScreenFooter';
import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** A zone map that stays in view above, or beside, `header`, scrolling `children` and `footer`. */
export default function ZoneMapLayout({ zoneMap, header, footer, children, ...mapProps }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const bottomInset = useBottomInset();
  const layer = useMemo(() => zoneMap && createZoneLayer(t, zoneMap), [t, zoneMap]);
  const paddingBottom = SPACING.page + (footer ? 0 : bottomInset);
  return (
    <KeyboardScreen style={isWide && styles.wideScreen}>
      <GridMap {...mapProps} layer={layer} label={t('zones.map')} />
      <View style={isWide ? styles.sidePanel : styles.bottomPanel}>
        {header}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  wideScreen: { flexDirection: 'row' },
  sidePanel: { width: 440 },
  bottomPanel: { flex: 1.5 },
  content: { gap: SPACING.medium, padding: SPACING.page, paddingTop: SPACING.medium },
});
