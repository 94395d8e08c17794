import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ListRow from '../../components/ListRow';
import { useFields } from '../../hooks/fields/useFields';

const NO_FIELD = 'none';
const APPEARANCES = {
  point: { icon: 'location-outline' },
  polygon: { icon: 'shapes-outline' },
  field: { icon: 'map-outline' },
  otherField: { icon: 'remove-circle-outline', tone: 'neutral' },
  unmatched: { icon: 'help-circle-outline', tone: 'warning' },
};

const formatSampleNames = ({ sampleNames, rowCount }) =>
  sampleNames.join(', ') + (sampleNames.length < rowCount ? ' …' : '');

/** What a lab table's rows joined to. The user chooses a field for each name that matched nothing. */
export default function SampleJoinCard({ preview, choices, onChange }) {
  const { t } = useTranslation();
  const { fields } = useFields();
  const { groups, unmatchedCount } = preview.sampleJoin;
  const { sampleFields = [] } = { ...preview.mapping, ...choices };
  const options = [
    { value: NO_FIELD, label: t('soil.join.leaveOut') },
    ...fields
      .filter(({ canEdit }) => canEdit)
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((first, second) => first.label.localeCompare(second.label)),
  ];

  function renderFieldPicker({ choiceLine: line, ...group }) {
    // A choice shows at once, before the server has applied it.
    const { fieldId } = sampleFields.find((choice) => choice.line === line) ?? group;
    const chooseField = (value) =>
      onChange({
        sampleFields: [
          ...sampleFields.filter((choice) => choice.line !== line),
          { line, fieldId: value === NO_FIELD ? null : value },
        ],
      });
    return (
      <ChoicePicker
        isCompact
        label={t('soil.join.chooseField')}
        options={options}
        value={fieldId ?? NO_FIELD}
        onChange={chooseField}
      />
    );
  }

  return (
    <Card testID="sample-join" title={t('soil.join.title')}>
      {unmatchedCount > 0 ? (
        <Banner tone="warning" message={t('soil.join.unmatched', { count: unmatchedCount })} />
      ) : null}
      {groups.map((group, index) => (
        <Fragment key={group.line}>
          <ListRow
            {...APPEARANCES[group.target]}
            title={group.fieldName ?? group.nameInFile ?? t('soil.join.noFieldName')}
            subtitle={t(`soil.join.targets.${group.target}`, { count: group.rowCount })}
          >
            <AppText variant="caption">
              {group.sampleNames.length > 0
                ? t('soil.join.sampleNames', { names: formatSampleNames(group) })
                : t('soil.join.firstLine', { line: group.line })}
            </AppText>
          </ListRow>
          {group.choiceLine && group.choiceLine !== groups[index + 1]?.choiceLine
            ? renderFieldPicker(group)
            : null}
        </Fragment>
      ))}
    </Card>
  );
}
