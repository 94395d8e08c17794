import { MIN_SETTLEMENT_QUERY_LENGTH, parseCoordinateText, searchSettlements } from '@barazda/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import SearchField from '../../components/SearchField';
import { DEFAULT_MAP_BOUNDS, FIELD_ZOOM } from '../../constants/map';
import { useOverviewMap } from '../../hooks/map/useOverviewMap';
import { useFormatters } from '../../hooks/useFormatters';

const SETTLEMENT_ZOOM = 13;
const SEARCH_OPTIONS = { preferredBounds: DEFAULT_MAP_BOUNDS, maxResultCount: 20 };

function CoordinateResult({ position, onSelect }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [longitude, latitude] = position.map((degrees) => `${formatNumber(degrees, 5)}°`);
  return (
    <ListRow
      icon="navigate-outline"
      title={t('placeSearch.coordinates')}
      subtitle={t('placeSearch.position', { latitude, longitude })}
      onPress={() => onSelect(position, FIELD_ZOOM)}
    />
  );
}

function SettlementResults({ query, onSelect }) {
  const { t } = useTranslation();
  const { data: overview, isError, refetch } = useOverviewMap(true);
  const results = useMemo(
    () => overview && searchSettlements(overview.settlements, query, SEARCH_OPTIONS),
    [overview, query],
  );

  if (isError) {
    return (
      <Banner
        tone="warning"
        message={t('placeSearch.loadFailed')}
        actionLabel={t('common.retry')}
        onAction={refetch}
      />
    );
  }
  if (query.trim().length < MIN_SETTLEMENT_QUERY_LENGTH) {
    return <AppText variant="secondary">{t('placeSearch.hint')}</AppText>;
  }
  if (!results) return <LoadingState />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('placeSearch.emptyTitle')}
        hint={t('placeSearch.emptyHint')}
      />
    );
  }
  return (
    <View>
      {results.map(({ id, name, region, position }) => (
        <ListRow
          key={id}
          icon="location-outline"
          title={name}
          subtitle={region}
          onPress={() => onSelect(position, SETTLEMENT_ZOOM)}
        />
      ))}
    </View>
  );
}

/** Searches the bundled settlements, or reads coordinates, and calls `onSelect(position, zoom)`. */
export default function PlaceSearch({ onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const position = parseCoordinateText(query);
  return (
    <>
      <SearchField autoFocus label={t('placeSearch.label')} value={text} onChangeText={setText} />
      {position ? (
        <CoordinateResult position={position} onSelect={onSelect} />
      ) : (
        <SettlementResults query={query} onSelect={onSelect} />
      )}
    </>
  );
}
