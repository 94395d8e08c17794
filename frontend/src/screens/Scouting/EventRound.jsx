import { listStopNotes } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useRounds } from '../../hooks/scouting/useRounds';
import RoundSummary from './RoundSummary';

/** The scouting round that `event` is the summary of, or a link to each one that has it as a note. */
export default function EventRound({ field, grid, event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rounds } = useRounds(field);
  const summarizedRound = rounds.find(({ eventId }) => eventId === event.id);
  if (summarizedRound) return <RoundSummary field={field} grid={grid} round={summarizedRound} />;

  return rounds.map((round) => {
    const stopIndex = listStopNotes(round, [event]).findIndex((notes) => notes.length > 0);
    return stopIndex < 0 ? null : (
      <Button
        key={round.id}
        variant="secondary"
        icon="footsteps-outline"
        label={t('scouting.round.openFromNote', { number: stopIndex + 1 })}
        onPress={() =>
          navigation.navigate('ScoutingRound', { fieldId: field.id, roundId: round.id })
        }
      />
    );
  });
}
