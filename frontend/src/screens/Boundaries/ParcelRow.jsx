import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import ChoicePicker from '../../components/ChoicePicker';
import FieldOutline from '../../components/field/FieldOutline';
import ListRow from '../../components/ListRow';
import { COLORS, SPACING, TONES } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';

const STATUS_TONES = { new: 'success', existing: 'neutral', repeated: 'neutral', invalid: 'error' };

function OverlapChoice({ row, onChange }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { name, areaHa } = row.overlappedField;
  const label = `${t('fields.overlap.title', { name })} (${formatArea(areaHa)})`;
  return (
    <View style={styles.overlap}>
      {row.isSelected && row.canUpdate ? (
        <ChoicePicker
          label={label}
          options={['update', 'create'].map((value) => ({
            value,
            label: t(`fields.overlap.${value}`),
          }))}
          value={row.isUpdate ? 'update' : 'create'}
          onChange={(value) => onChange(row, value === 'update')}
        />
      ) : (
        <AppText variant="label" color={COLORS.warning}>
          {label}
        </AppText>
      )}
    </View>
  );
}

export default function ParcelRow({ row, selection }) {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const tone = STATUS_TONES[row.status];
  const isNew = row.status === 'new';
  const cellSize = isNew && t('fields.import.cellSize', { size: formatDistance(row.cellSizeM) });
  const rowProps = {
    tone,
    icon: <FieldOutline boundary={row.boundary} size={32} color={TONES[tone].color} />,
    title: row.name,
    subtitle: [formatArea(row.areaHa), row.crop, row.blockId, row.parcelId, cellSize]
      .filter(Boolean)
      .join(' · '),
    style: styles.row,
  };

  function renderRow() {
    if (row.isSelectable)
      return (
        <CheckboxRow
          {...rowProps}
          isChecked={row.isSelected}
          onChange={(isSelected) => selection.selectRow(row, isSelected)}
        >
          {row.missingIds ? (
            <AppText variant="label">{t('jobs.parcel.completesField')}</AppText>
          ) : null}
        </CheckboxRow>
      );
    if (!row.error) {
      return (
        <ListRow
          {...rowProps}
          trailing={<Badge tone={tone} label={t(`fields.import.statuses.${row.status}`)} />}
        />
      );
    }
    return (
      <ListRow {...rowProps}>
        <AppText variant="secondary" color={COLORS.error}>
          {getErrorMessage(row.error)}
        </AppText>
      </ListRow>
    );
  }

  return (
    <Card style={styles.card}>
      {renderRow()}
      {row.overlappedField ? <OverlapChoice row={row} onChange={selection.setRowUpdate} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: SPACING.small },
  overlap: { padding: SPACING.medium, paddingTop: 0 },
  row: { padding: SPACING.medium },
});
