import { listRemainingStops } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../useDialog';
import { useErrorMessage } from '../useErrorMessage';
import { useRoundActions } from './useRoundActions';
import { useRounds } from './useRounds';

/** The next stop of the user's scouting round, in the shape of `useWalkTarget`, or null. */
export function useRoundTarget(field) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const { activeRound: round } = useRounds(field);
  const { leaveStop } = useRoundActions(field);
  const fieldId = field.id;
  const [stop, ...laterStops] = round ? listRemainingStops(round) : [];
  const openRound = () => navigation.navigate('ScoutingRound', { fieldId, roundId: round.id });
  const leaving = useMutation({
    async mutationFn({ isSkipped }) {
      await leaveStop(round, stop, isSkipped);
      if (laterStops.length === 0) openRound();
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
  if (!stop) return null;

  function describeStop(item) {
    const number = round.stops.indexOf(item) + 1;
    const { kind, position } = item;
    const name = `${number}/${round.stops.length} ${t(`scouting.stops.${kind}`)}`;
    return { name, number, position, geometry: { type: 'Point', coordinates: position } };
  }

  return {
    ...describeStop(stop),
    laterStops: laterStops.map(describeStop),
    action: { icon: 'list', label: t('scouting.guidance.showStops'), onPress: openRound },
    buttons: [
      {
        icon: 'camera-outline',
        label: t('scouting.guidance.addNote'),
        onPress: () => navigation.navigate('EntryEditor', { fieldId }),
      },
      {
        label: t('scouting.guidance.skip'),
        isDisabled: leaving.isPending,
        onPress: () => leaving.mutate({ isSkipped: true }),
      },
      {
        variant: 'primary',
        icon: 'checkmark',
        label: t(laterStops.length > 0 ? 'scouting.guidance.done' : 'scouting.guidance.finish'),
        isDisabled: leaving.isPending,
        onPress: () => leaving.mutate({ isSkipped: false }),
      },
    ],
  };
}
