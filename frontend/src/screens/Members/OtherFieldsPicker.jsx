import { difference, union } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import FieldOutline from '../../components/field/FieldOutline';
import InputGroup from '../../components/InputGroup';
import SearchField from '../../components/SearchField';
import SelectButton from '../../components/SelectButton';
import Sheet from '../../components/Sheet';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '../../components/OptionList';
import { useFields } from '../../hooks/fields/useFields';
import { useFieldSearch } from '../../hooks/fields/useFieldSearch';
import { useFormatters } from '../../hooks/useFormatters';

/** A sheet does not virtualise its rows. Search and "Select all" reach the remaining fields. */
const MAX_ROW_COUNT = 50;

/** A multiple choice among the owner's fields other than `field`. */
export default function OtherFieldsPicker({ field, selectedIds, onChange }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { fields } = useFields();
  const [isOpen, setIsOpen] = useState(false);
  const otherFields = useMemo(
    () => fields.filter(({ id, ownerId }) => ownerId === field.ownerId && id !== field.id),
    [fields, field],
  );
  const { matches, query, setQuery } = useFieldSearch(otherFields);
  if (otherFields.length === 0) return null;

  const label = t('members.invite.otherFields');
  const hasSearch = otherFields.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const count = selectedIds.length;
  const getCheckboxProps = (fieldIds) => ({
    isChecked: fieldIds.every((id) => selectedIds.includes(id)),
    onChange: (isChecked) => onChange([...(isChecked ? union : difference)(selectedIds, fieldIds)]),
  });

  return (
    <InputGroup label={label}>
      <SelectButton
        label={label}
        text={
          count > 0
            ? t('members.invite.otherFieldCount', { count })
            : t('members.invite.noOtherFields')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        isFullHeight={hasSearch}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        {hasSearch ? (
          <SearchField label={t('fields.search')} value={query} onChangeText={setQuery} />
        ) : null}
        {matches.length > 0 ? (
          <CheckboxRow
            title={t('fields.selectAll')}
            {...getCheckboxProps(matches.map(({ id }) => id))}
          />
        ) : (
          <AppText variant="secondary">{t('common.noMatches')}</AppText>
        )}
        {matches.slice(0, MAX_ROW_COUNT).map(({ id, name, boundary, areaHa }) => (
          <CheckboxRow
            key={id}
            icon={<FieldOutline boundary={boundary} size={32} />}
            title={name}
            subtitle={formatArea(areaHa)}
            {...getCheckboxProps([id])}
          />
        ))}
        {matches.length > MAX_ROW_COUNT ? (
          <AppText variant="secondary">
            {t('members.invite.moreFields', { count: matches.length - MAX_ROW_COUNT })}
          </AppText>
        ) : null}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </InputGroup>
  );
}
