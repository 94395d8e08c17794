import { MIN_SETTLEMENT_QUERY_LENGTH, parseCoordinateText, searchSettlements } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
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
    <Card>
      <ListRow
        icon="navigate-outline"
        title={t('placeSearch.coordinates')}
        subtitle={t('placeSearch.position', { latitude, longitude })}
        onPress={() => onSelect(position, FIELD_ZOOM)}
      />
    </Card>
  );
}

function SettlementResults({ query, onSelect }) {
  const { t } = useTranslation();
  const hasQuery = query.trim().length >= MIN_SETTLEMENT_QUERY_LENGTH;
  const { data: overview, isError, refetch } = useOverviewMap(hasQuery);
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
  if (!hasQuery) {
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
    <Card>
      {results.map(({ id, name, region, position }) => (
        <ListRow
          key={id}
          icon="location-outline"
          title={name}
          subtitle={region}
          onPress={() => onSelect(position, SETTLEMENT_ZOOM)}
        />
      ))}
    </Card>
  );
}

/** Searches the bundled settlements, or reads coordinates, and shows the result in the editor. */
export default function PlaceSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const parsedPosition = parseCoordinateText(query);
  const showInEditor = (position, zoom) =>
    navigation.popTo('FieldEditor', { ...route.params, place: [...position, zoom].join() });
  return (
    <ScrollScreen>
      <SearchField autoFocus label={t('placeSearch.label')} value={query} onChangeText={setQuery} />
      {parsedPosition ? (
        <CoordinateResult position={parsedPosition} onSelect={showInEditor} />
      ) : (
        <SettlementResults query={query} onSelect={showInEditor} />
      )}
    </ScrollScreen>
  );
}
