import AppText from '@barazda/frontend/src/components/AppText';
import PanelHeader from '@barazda/frontend/src/components/PanelHeader';
import Touchable from '@barazda/frontend/src/components/Touchable';
import { COLORS, RADII, SHADOWS, SPACING } from '@barazda/frontend/src/constants/theme';
import { ServicesContext } from '@barazda/frontend/src/hooks/useServices';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmailLinks from './EmailLinks';
import SensorControls from './SensorControls';

/** Not modal, so the app stays visible and usable while a simulated sensor is changed. */
export default function DevPanel({ services, simulator }) {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.preferences.i18n}>
        <Touchable
          aria-label="Dev panel"
          aria-expanded={isOpen}
          hitSlop={SPACING.medium}
          style={[styles.handle, { top: insets.top }]}
          onPress={() => setIsOpen(!isOpen)}
        >
          <AppText maxFontSizeMultiplier={1} style={styles.handleLabel}>
            DEV
          </AppText>
        </Touchable>
        {isOpen ? (
          <View style={[styles.panel, { bottom: insets.bottom }]}>
            <PanelHeader title="Dev panel" onClose={() => setIsOpen(false)} />
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              <EmailLinks openUrl={services.openUrl} />
              <SensorControls simulator={simulator} services={services} />
            </ScrollView>
          </View>
        ) : null}
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.medium,
    borderBottomLeftRadius: SPACING.small,
    borderBottomRightRadius: SPACING.small,
    backgroundColor: COLORS.primaryDark,
  },
  handleLabel: { color: COLORS.onPrimary, fontSize: 9, lineHeight: 13, fontWeight: '700' },
  panel: {
    position: 'absolute',
    right: 0,
    width: '100%',
    maxWidth: 420,
    maxHeight: '50%',
    paddingTop: SPACING.small,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
    ...SHADOWS.floating,
  },
  content: { gap: SPACING.page, padding: SPACING.page },
});
