import { containsPosition } from '@barazda/core';
import { FormikProvider } from 'formik';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import KeyboardScreen from '../../components/KeyboardScreen';
import ScreenFooter from '../../components/ScreenFooter';
import { SPACING } from '../../constants/theme';
import { useMarkerForm } from '../../hooks/markers/useMarkerForm';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import MarkerDrawingMap from './MarkerDrawingMap';

export default function MarkerEditor({ navigation, grid, otherMarkers, ...formOptions }) {
  const { t } = useTranslation();
  const { field, marker } = formOptions;
  const isWideLayout = useIsWideLayout();
  const mapRef = useRef(null);
  const scrollRef = useRef(null);
  const noteRef = useRef(null);
  const form = useMarkerForm({
    ...formOptions,
    onLocated: (position) =>
      containsPosition(field.boundary, position) || mapRef.current?.centerOn(position),
    onSaved: () => navigation.goBack(),
  });

  useLayoutEffect(() => {
    if (marker) navigation.setOptions({ title: t('markers.editor.editTitle') });
  }, [navigation, marker, t]);

  const map = (
    <MarkerDrawingMap
      mapRef={mapRef}
      field={field}
      grid={grid}
      markers={otherMarkers}
      drawing={form.drawing}
      geometryError={form.geometryError}
      positionError={form.positionError}
    />
  );

  function submitForm() {
    // The errors of the drawing and of the name are above the note.
    scrollRef.current?.scrollTo({ y: 0 });
    form.formik.submitForm();
  }

  return (
    <KeyboardScreen style={isWideLayout && styles.wideScreen}>
      {isWideLayout ? map : null}
      <View style={isWideLayout ? styles.sidePanel : styles.phonePanel}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          // Keeps the note above the keyboard, which shrinks this view.
          onLayout={() => noteRef.current?.isFocused() && scrollRef.current.scrollToEnd()}
          contentContainerStyle={styles.content}
        >
          {isWideLayout ? null : map}
          <View style={styles.inputs}>
            <FormikProvider value={form.formik}>
              <FormTextField
                name="name"
                label={t('markers.editor.name')}
                placeholder={t('markers.editor.namePlaceholder')}
              />
              <FormTextField ref={noteRef} name="note" label={t('markers.editor.note')} multiline />
            </FormikProvider>
          </View>
        </ScrollView>
        <ScreenFooter>
          <ErrorBanner error={form.saveError} />
          <View style={styles.actions}>
            <Button
              isCompact
              variant="secondary"
              icon="locate"
              label={t('markers.editor.atMyPosition')}
              isLoading={form.isLocating}
              onPress={form.addCurrentPosition}
              style={styles.action}
            />
            <Button
              label={t('markers.editor.save')}
              isLoading={form.isSaving}
              onPress={submitForm}
              style={styles.action}
            />
          </View>
        </ScreenFooter>
      </View>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  wideScreen: { flexDirection: 'row' },
  sidePanel: { width: 380 },
  phonePanel: { flex: 1 },
  content: { flexGrow: 1 },
  inputs: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingVertical: SPACING.small },
  actions: { flexDirection: 'row', gap: SPACING.small },
  action: { flexGrow: 1, flexShrink: 1 },
});
