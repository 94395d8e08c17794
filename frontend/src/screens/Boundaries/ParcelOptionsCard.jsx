import { CELL_SIZES_M } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const EXAMPLE_COUNT = 3;

function createAttributeOptions({ attributeNames, fields }) {
  return attributeNames.map((name) => {
    const values = new Set(fields.map((parcel) => parcel.attributes[name]).filter(Boolean));
    return { value: name, label: name, subtitle: [...values].slice(0, EXAMPLE_COUNT).join(', ') };
  });
}

/** The file, and the choices that apply to all of its parcels. */
export default function ParcelOptionsCard({ fileName, summary, selection, onPickFile }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const attributeOptions = useMemo(() => createAttributeOptions(summary), [summary]);
  const optionsByKey = {
    nameAttribute: attributeOptions,
    cropAttribute: attributeOptions,
    cellSizeM: CELL_SIZES_M.map((value) => ({ value, label: formatDistance(value) })),
  };

  return (
    <Card>
      <ListRow
        icon="document-outline"
        title={fileName}
        subtitle={t('fields.import.parcelCount', { count: summary.fields.length })}
        trailing={
          <IconButton
            icon="folder-open-outline"
            variant="tinted"
            label={t('fields.import.changeFile')}
            onPress={onPickFile}
          />
        }
      />
      <View style={styles.pickers}>
        {Object.entries(optionsByKey)
          .filter(([, options]) => options.length > 0)
          .map(([key, options]) => (
            <ChoicePicker
              key={key}
              isCompact
              label={t(`fields.import.options.${key}.label`)}
              options={[
                { value: '', label: t(`fields.import.options.${key}.default`) },
                ...options,
              ]}
              value={selection.options[key] ?? ''}
              onChange={(value) => selection.setOption(key, value || null)}
              style={key === 'nameAttribute' ? styles.widePicker : styles.picker}
            />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  picker: { flexGrow: 1, flexBasis: 130 },
  widePicker: { flexGrow: 1, flexBasis: 260 },
});
