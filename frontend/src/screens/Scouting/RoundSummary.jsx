import { MAPPED_SOURCES, resolveSavedInput } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import StatisticRow from '../../components/StatisticRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import { useLayer } from '../../hooks/layers/useLayer';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useStopNotes } from '../../hooks/scouting/useRounds';
import Columns from '../Analysis/Columns';
import CalendarEventRow from '../Calendar/CalendarEventRow';
import EventPhoto from '../Records/EventPhoto';
import RoundMap from './RoundMap';
import RoundRow from './RoundRow';
import StopList from './StopList';

const PHOTO_HEIGHT = 140;

/** A round's map, and what was noted at each stop. `renderAction(stop)` ends a stop's card. */
export default function RoundSummary({ field, grid, round, renderAction }) {
  const { t } = useTranslation();
  const { notesByStop, error } = useStopNotes(round);
  const layerInputs = useLayerContext(field, MAPPED_SOURCES);
  const { layer } = useLayer(layerInputs, resolveSavedInput(layerInputs.context, round)?.selection);
  const visitedCount = round.stops.filter(({ leftAt, isSkipped }) => leftAt && !isSkipped).length;
  const notes = notesByStop.flat();
  const figures = {
    visitedStops: `${visitedCount}/${round.stops.length}`,
    notes: notes.length,
    photos: notes.filter(({ photoUrl }) => photoUrl).length,
  };

  const renderDetails = (stop, index) => (
    <>
      {notesByStop[index].map((event) => (
        <View key={event.id} style={styles.note}>
          <CalendarEventRow event={event} timeZone={field.timeZone} />
          {event.photoUrl ? <EventPhoto event={event} height={PHOTO_HEIGHT} /> : null}
        </View>
      ))}
      {renderAction?.(stop)}
    </>
  );

  return (
    <Columns>
      <Card testID="round-overview">
        <RoundRow
          round={round}
          timeZone={field.timeZone}
          trailing={<SyncBadge syncStatus={round.syncStatus} />}
        />
        <StatisticRow
          items={Object.entries(figures).map(([key, value]) => ({
            label: t(`scouting.round.${key}`),
            value,
          }))}
        />
        <ErrorBanner error={error} />
        <RoundMap field={field} grid={grid} layer={layer} round={round} />
      </Card>
      <StopList field={field} grid={grid} round={round} renderDetails={renderDetails} />
    </Columns>
  );
}

const styles = StyleSheet.create({ note: { gap: SPACING.small } });
