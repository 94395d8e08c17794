import { CELL_SIZES_M } from '@barazda/core';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import FormTextField from '../../components/FormTextField';
import { COLORS, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import ParcelIdFields from './ParcelIdFields';

const SIDE_PANEL_WIDTH = 340;

/** Two rows under the map on a phone, one column beside it on a wide screen. */
export default function FieldDetailsForm({ isWide, isSaving, onSubmit }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const paddingBottom = SPACING.medium + useBottomInset();
  const [cellSize, , { setValue: setCellSize }] = useField('cellSizeM');
  const groupStyle = isWide ? styles.column : styles.row;

  function submitForm() {
    // A refusal is shown on the map, which the keyboard can squeeze out of view.
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.panel, isWide && styles.sidePanel]}
      contentContainerStyle={[styles.content, isWide && styles.sideContent, { paddingBottom }]}
    >
      <View style={groupStyle}>
        <FormTextField
          name="name"
          label={t('fieldEditor.name')}
          enterKeyHint="done"
          style={!isWide && styles.name}
        />
        <FormTextField
          name="crop"
          label={t('fieldEditor.crop')}
          placeholder={t('fieldEditor.optional')}
          enterKeyHint="done"
          style={!isWide && styles.crop}
        />
        <ParcelIdFields isWide={isWide} />
      </View>
      <View style={[groupStyle, !isWide && styles.actionRow]}>
        <ChoicePicker
          label={t('fieldEditor.cellSize')}
          options={CELL_SIZES_M.map((value) => ({ value, label: formatDistance(value) }))}
          value={cellSize.value}
          onChange={(value) => setCellSize(value)}
        />
        <Button
          label={t('common.save')}
          isCompact={!isWide}
          isLoading={isSaving}
          onPress={submitForm}
          style={!isWide && styles.save}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: COLORS.card },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: COLORS.inputBorder },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingTop: SPACING.small },
  sideContent: { gap: SPACING.page, paddingTop: SPACING.page },
  column: { gap: SPACING.page },
  row: { flexDirection: 'row', gap: SPACING.medium },
  actionRow: { flexWrap: 'wrap', alignItems: 'flex-end' },
  name: { flex: 6 },
  crop: { flex: 5 },
  save: { flexGrow: 1 },
});
