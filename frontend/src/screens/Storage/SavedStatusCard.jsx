import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { sortFields } from '../../utils/sortFields';

const MAX_NAMED_FIELD_COUNT = 8;
const STATE_APPEARANCE = {
  noFields: { tone: 'neutral', icon: 'map-outline' },
  unsaved: { tone: 'neutral', icon: 'cloud-download-outline' },
  partial: { tone: 'warning', icon: 'cloud-download-outline' },
  complete: { tone: 'success', icon: 'checkmark-circle' },
};

function getStateName({ fieldCount, savedAt, gaps }) {
  if (fieldCount === 0) return 'noFields';
  if (!savedAt) return 'unsaved';
  return gaps.length > 0 ? 'partial' : 'complete';
}

/** One row for each missing part, with the fields that lack it. */
function GapRows({ gaps }) {
  const { t, i18n } = useTranslation();
  const items = gaps.flatMap(({ field, missingParts }) =>
    missingParts.map((partName) => ({ partName, name: field.name })),
  );
  return groups(items, ({ partName }) => partName).map(([partName, partItems]) => {
    const names = sortFields(partItems, { locale: i18n.language })
      .slice(0, MAX_NAMED_FIELD_COUNT)
      .map(({ name }) => name)
      .join(', ');
    const otherCount = partItems.length - MAX_NAMED_FIELD_COUNT;
    return (
      <ListRow
        key={partName}
        title={t(`storage.missing.${partName}`)}
        subtitle={otherCount > 0 ? t('storage.namesAndOthers', { names, otherCount }) : names}
      />
    );
  });
}

/** `status` is the result of `useOfflineStatus`. */
export default function SavedStatusCard({ status }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { fieldCount, gaps, savedAt, progress, error } = status;
  const stateName = getStateName(status);
  return (
    <Card>
      <ListRow
        {...STATE_APPEARANCE[stateName]}
        title={t(`storage.states.${stateName}`, {
          count: fieldCount,
          savedCount: fieldCount - gaps.length,
        })}
        subtitle={
          savedAt
            ? t('storage.savedAt', { time: formatDateTime(savedAt) })
            : t('storage.unsavedHint')
        }
      />
      {error?.reason === 'offline' ? (
        <Banner tone="warning" icon="cloud-offline" message={t('storage.interrupted')} />
      ) : (
        <ErrorBanner error={error} />
      )}
      {stateName === 'partial' && !progress ? <GapRows gaps={gaps} /> : null}
    </Card>
  );
}
