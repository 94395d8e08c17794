import { closeRound, listRemainingStops, serializeRound, updateStop } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createRecordActions } from '../../services/records/createRecordActions';
import { createWalkParams } from '../markers/useWalkTarget';
import { useRecordActions } from '../records/useRecordActions';
import { useSession } from '../useSession';

/** Every step of a round is queued, so it survives a restart. Only the summary shows a toast. */
export function useRoundActions(field) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRecord } = createRecordActions(useSession(), field);
  const { saveEntry } = useRecordActions(field);
  const saveRound = (round, base) => saveRecord('scoutingRounds', serializeRound(round), base);

  const showGuidance = ({ selection }) =>
    navigation.popTo('FieldView', { ...selection, ...createWalkParams(), fieldId: field.id });

  /** The summary is an ordinary entry, which is what puts the round into calendars and Today. */
  async function finishRound(round) {
    const finishedRound = closeRound(round, Date.now());
    const { name, stops, finishedAt } = finishedRound;
    const { id: eventId } = await saveEntry({
      category: 'observation',
      occurredAt: finishedAt,
      text: t('scouting.summaryEntry', {
        name,
        visitedCount: stops.filter(({ isSkipped }) => !isSkipped).length,
        stopCount: stops.length,
      }),
    });
    await saveRound({ ...finishedRound, eventId }, round);
  }

  return {
    showGuidance,
    startRound: (round) => saveRound(round).then(() => showGuidance(round)),
    finishRound,
    /** Leaving the last stop finishes the round. */
    leaveStop(round, stop, isSkipped) {
      const changed = updateStop(round, stop, { leftAt: Date.now(), isSkipped });
      return listRemainingStops(changed).length > 0
        ? saveRound(changed, round)
        : finishRound(changed);
    },
    reopenStop: (round, stop) =>
      saveRound(updateStop(round, stop, { leftAt: undefined, isSkipped: undefined }), round),
  };
}
