import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import MissingRecord from '../../components/MissingRecord';
import ScrollScreen from '../../components/ScrollScreen';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useRoundActions } from '../../hooks/scouting/useRoundActions';
import { useRounds } from '../../hooks/scouting/useRounds';
import { useDialog } from '../../hooks/useDialog';
import { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import SyncFailurePanel from '../Sync/SyncFailurePanel';
import withField from '../withField';
import RoundSummary from './RoundSummary';

function ScoutingRoundScreen({ navigation, route, field, grid }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { rounds, activeRound, status, error } = useRounds(field);
  const { showGuidance, finishRound, reopenStop } = useRoundActions(field);
  const { canModify, deleteRecord } = useRecordActions(field);
  const round = rounds.find(({ id }) => id === route.params.roundId);
  const finishing = useMutation({ mutationFn: () => finishRound(round) });
  const reopening = useMutation({ mutationFn: (stop) => reopenStop(round, stop) });
  const confirmAndDelete = useConfirmedDeletion('scouting.deletion', (record) =>
    deleteRecord('scoutingRounds', record),
  );

  if (!round) {
    return (
      <MissingRecord
        isLoading={status === 'loading'}
        error={error}
        icon="footsteps-outline"
        title={t('scouting.round.missingTitle')}
        hint={t('scouting.round.missingHint')}
        actionLabel={t('scouting.rounds')}
        onAction={() => navigation.popTo('Scouting', { fieldId: field.id })}
      />
    );
  }

  async function confirmFinish() {
    const isConfirmed = await confirm({
      title: t('scouting.finish.title'),
      message: t('scouting.finish.message'),
      confirmLabel: t('scouting.guidance.finish'),
    });
    if (isConfirmed) finishing.mutate();
  }

  async function deleteRound() {
    if (await confirmAndDelete(round)) navigation.goBack();
  }

  const isActive = round === activeRound;
  const footer = (
    <>
      <ErrorBanner error={finishing.error ?? reopening.error} />
      <Button icon="walk" label={t('scouting.continue')} onPress={() => showGuidance(round)} />
      <Button
        isCompact
        variant="text"
        label={t('scouting.finish.action')}
        isLoading={finishing.isPending}
        onPress={confirmFinish}
      />
    </>
  );
  const renderAction = (stop) =>
    isActive && stop.leftAt ? (
      <Button
        isCompact
        variant="secondary"
        label={t('scouting.round.reopenStop')}
        onPress={() => reopening.mutate(stop)}
      />
    ) : null;

  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE} footer={isActive && footer} tabIndex={0}>
      <SyncFailurePanel recordId={round.id} />
      <RoundSummary field={field} grid={grid} round={round} renderAction={renderAction} />
      {canModify(round) ? (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('scouting.deletion.action')}
          onPress={deleteRound}
        />
      ) : null}
    </ScrollScreen>
  );
}

export default withField(ScoutingRoundScreen);
