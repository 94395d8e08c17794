import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import FormTextField from '../../components/FormTextField';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { COLORS, SPACING } from '../../constants/theme';
import { getQuantityOptionValue, listQuantityOptions } from './quantityOptions';

const TONES_BY_ROLE = { measurement: 'success', ignore: 'neutral' };

export default function ColumnCard({
  index,
  column,
  fileColumn,
  roles,
  isExpanded,
  onToggle,
  onFocus,
  onChangeRole,
}) {
  const { t, i18n } = useTranslation();
  const { values, initialValues, setFieldValue } = useFormikContext();
  const { role, name, unit } = column;
  const title = fileColumn.label || t('mapping.columns.unnamed', { number: index + 1 });
  const isUsed = role !== 'ignore';
  const initialRole = initialValues.columns[index].role;
  const defaultRole = initialRole === 'ignore' ? 'measurement' : initialRole;
  // A value column needs its own name or unit only when no other column supplies it.
  const needsInput = (supplyingRole) =>
    role === 'measurement' ||
    (role === 'value' && values.columns.every((other) => other.role !== supplyingRole));
  const isCategorical = role === 'category';
  const quantityOptions =
    isExpanded &&
    (isCategorical || role === 'measurement') &&
    listQuantityOptions({ t, i18n }, isCategorical ? { isCategorical } : { unit });
  const selectQuantity = (value) =>
    setFieldValue(`columns.${index}`, {
      ...column,
      ...quantityOptions.find((option) => option.value === value).meaning,
    });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          role="checkbox"
          aria-checked={isUsed}
          icon={isUsed ? 'checkbox' : 'square-outline'}
          color={isUsed ? COLORS.primary : COLORS.secondary}
          label={t('mapping.columns.use', { title })}
          onPress={() => onChangeRole(isUsed ? 'ignore' : defaultRole)}
        />
        <ListRow
          title={title}
          subtitle={fileColumn.examples.join('  ·  ') || t('mapping.columns.empty')}
          aria-expanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.secondary} />
          }
          style={styles.summary}
          onPress={onToggle}
        >
          <Badge
            tone={TONES_BY_ROLE[role] ?? 'info'}
            label={
              role === 'measurement'
                ? [name, unit].filter(Boolean).join(', ')
                : t(`mapping.roles.${role}`)
            }
            style={styles.badge}
          />
        </ListRow>
      </View>
      {isExpanded ? (
        <>
          <ChoicePicker
            label={t('mapping.columns.role')}
            options={roles.map((value) => ({
              value,
              label: t(`mapping.roles.${value}`),
              subtitle: t(`mapping.roleHints.${value}`, { defaultValue: '' }),
            }))}
            value={role}
            onChange={onChangeRole}
          />
          {needsInput('metricName') ? (
            <FormTextField
              name={`columns.${index}.name`}
              label={t('mapping.roles.metricName')}
              selectTextOnFocus
              onFocus={onFocus}
            />
          ) : null}
          {needsInput('unit') ? (
            <FormTextField
              name={`columns.${index}.unit`}
              label={t('mapping.roles.unit')}
              hint={t('mapping.columns.unitHint')}
              autoCapitalize="none"
              autoCorrect={false}
              onFocus={onFocus}
            />
          ) : null}
          {quantityOptions ? (
            <ChoicePicker
              isCompact
              label={t('mapping.columns.quantity')}
              options={quantityOptions}
              value={getQuantityOptionValue(column)}
              onChange={selectQuantity}
            />
          ) : null}
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  summary: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.tiny },
});
