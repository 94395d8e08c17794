import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import ChoicePicker from '../../components/ChoicePicker';
import ScrollScreen from '../../components/ScrollScreen';
import { COLORS, SPACING } from '../../constants/theme';
import { useExport } from '../../hooks/exports/useExport';
import { WHOLE_FARM, useExportForm } from '../../hooks/exports/useExportForm';
import CellValueOptions from './CellValueOptions';
import DiaryOptions from './DiaryOptions';
import ExportFooter from './ExportFooter';
import ReadingOptions from './ReadingOptions';

const EXPORT_TYPES = {
  sprayDiary: { icon: 'flask-outline', Options: DiaryOptions },
  records: { icon: 'calendar-outline' },
  cellValues: { icon: 'grid-outline', Options: CellValueOptions },
  readings: { icon: 'pulse-outline', Options: ReadingOptions },
  geometry: { icon: 'map-outline' },
  everything: { icon: 'archive-outline' },
};

export default function ExportForm({ fields, params, isConnected }) {
  const { t } = useTranslation();
  const exporting = useExport();
  const formState = useExportForm(fields, params);
  const form = {
    ...formState,
    changeValues(changes) {
      if (!exporting.isPending) exporting.reset();
      formState.changeValues(changes);
    },
  };
  // A type that the caller asked for comes first, where it is visible without scrolling.
  const exportTypes = new Set([params?.exportType, ...Object.keys(EXPORT_TYPES)].filter(Boolean));

  return (
    <ScrollScreen
      footer={
        <ExportFooter exporting={exporting} request={form.request} isConnected={isConnected} />
      }
    >
      {fields.length > 1 ? (
        <ChoicePicker
          isCompact
          label={t('exports.columns.field')}
          options={[
            { value: WHOLE_FARM, label: t('exports.wholeFarm', { fieldCount: fields.length }) },
            ...fields.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={form.field?.id ?? WHOLE_FARM}
          onChange={(fieldId) => form.changeValues({ fieldId })}
        />
      ) : (
        <AppText variant="title">{fields[0].name}</AppText>
      )}
      <Card
        role="radiogroup"
        aria-label={t('exports.content')}
        title={t('exports.content')}
        style={styles.types}
      >
        {[...exportTypes].map((exportType) => {
          const { icon, Options } = EXPORT_TYPES[exportType];
          const isSelected = exportType === form.values.exportType;
          return (
            <Fragment key={exportType}>
              <CheckboxRow
                role="radio"
                icon={icon}
                title={t(`exports.types.${exportType}.title`)}
                subtitle={t(`exports.types.${exportType}.description`)}
                isChecked={isSelected}
                onChange={() => form.changeValues({ exportType })}
              />
              {isSelected && Options ? (
                <View style={styles.options}>
                  <Options form={form} />
                </View>
              ) : null}
            </Fragment>
          );
        })}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  types: { gap: SPACING.small },
  options: {
    gap: SPACING.medium,
    paddingBottom: SPACING.page,
    borderBottomWidth: 1,
    borderColor: COLORS.inputBorder,
  },
});
