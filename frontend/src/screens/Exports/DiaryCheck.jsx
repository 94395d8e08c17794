import { listDiaryFixes } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { useDiaryRows } from '../../hooks/exports/useDiaryRows';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useFormatters } from '../../hooks/useFormatters';
import { JOB_ICONS, joinParts } from '../Records/eventPresentation';

const FIRST_FIX_COUNT = 3;
const NEXT_FIX_COUNT = 30;

function FixRow({ fix: { scope, row, missingKeys } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { field, jobId, jobType } = row;
  const { canModify } = useRecordActions(field);
  const canFix = scope === 'field' ? field.role === 'owner' : canModify(row);
  const {
    icon = JOB_ICONS[jobType],
    title,
    route,
  } = {
    field: {
      icon: 'pricetag-outline',
      title: field.name,
      route: ['FieldEditor', { fieldId: field.id, focus: 'parcelIds' }],
    },
    job: {
      title: joinParts([t(`jobs.types.${jobType}`), formatDay(row.dayKey)]),
      route: ['JobEditor', { jobId, records: 'events' }],
    },
    entry: {
      title: joinParts([field.name, formatDay(row.dayKey)]),
      route: ['EntryEditor', { fieldId: field.id, eventId: row.id }],
    },
  }[scope];
  const keys = missingKeys.map((key) => t(`exports.diary.keys.${key}`)).join(', ');

  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={t('exports.diary.missing', { keys })}
      onPress={canFix ? () => navigation.navigate(...route) : undefined}
    >
      {canFix ? null : <AppText variant="caption">{t('exports.diary.askOwner')}</AppText>}
    </ListRow>
  );
}

/** Says before an export whether the diary of `request` is complete, and leads to what it lacks. */
export default function DiaryCheck({ request }) {
  const { t } = useTranslation();
  const { data: rows, isPending, refetch } = useDiaryRows(request);
  const [shownCount, setShownCount] = useState(FIRST_FIX_COUNT);
  if (isPending) return <AppText variant="secondary">{t('exports.diary.checking')}</AppText>;
  if (!rows)
    return (
      <Banner
        tone="warning"
        message={t('exports.diary.unchecked')}
        actionLabel={t('common.retry')}
        onAction={refetch}
      />
    );
  if (rows.length === 0) return null;

  const fixes = listDiaryFixes(rows);
  const weatherGapCount = rows.filter(({ isWeatherMissing }) => isWeatherMissing).length;
  const weatherNotice =
    weatherGapCount > 0 ? (
      <Banner tone="warning" message={t('exports.diary.noWeather', { count: weatherGapCount })} />
    ) : null;
  if (fixes.length === 0)
    return (
      weatherNotice ?? (
        <Banner tone="success" message={t('exports.diary.complete', { count: rows.length })} />
      )
    );
  const incompleteCount = rows.filter(({ missingKeys }) => missingKeys.length > 0).length;
  return (
    <>
      <Banner
        tone="warning"
        title={t('exports.diary.incomplete', { incompleteCount, rowCount: rows.length })}
        message={t('exports.diary.incompleteHint')}
      />
      {fixes.slice(0, shownCount).map((fix) => (
        <FixRow key={fix.id} fix={fix} />
      ))}
      {fixes.length > shownCount ? (
        <Button
          variant="text"
          label={t('exports.diary.showAll', { remainingCount: fixes.length - shownCount })}
          onPress={() => setShownCount(shownCount + NEXT_FIX_COUNT)}
        />
      ) : null}
      {weatherNotice}
    </>
  );
}
