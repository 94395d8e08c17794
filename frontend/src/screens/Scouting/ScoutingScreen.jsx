import {
  MAPPED_SOURCES,
  computeDistanceM,
  listMappedMetrics,
  proposeRound,
  resolveZoneInput,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useLayer } from '../../hooks/layers/useLayer';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useSelectionParams } from '../../hooks/layers/useSelectionParams';
import { useLocation } from '../../hooks/location/useLocation';
import { useRoundActions } from '../../hooks/scouting/useRoundActions';
import { useRounds } from '../../hooks/scouting/useRounds';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';
import { useFormatInput } from '../../hooks/zones/useInputLayers';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import LayerPicker from '../Analysis/LayerPicker';
import withField from '../withField';
import RoundMap from './RoundMap';
import RoundRow from './RoundRow';
import StopList from './StopList';

/** Larger than GPS noise, which must not renumber the stops while the user reads them. */
const MIN_MOVE_M = 50;

function useStartPosition() {
  const { fix } = useLocation({ isEnabled: useIsScreenActive() });
  const [position, setPosition] = useState();
  if (fix && (!position || computeDistanceM(position, fix.position) > MIN_MOVE_M))
    setPosition(fix.position);
  return position;
}

function ScoutingScreen({ navigation, field, grid, canEdit }) {
  const { t } = useTranslation();
  const formatInput = useFormatInput();
  const fieldId = field.id;
  const { rounds, activeRound, ...roundState } = useRounds(field);
  const { startRound, showGuidance } = useRoundActions(field);
  const [selection, setSelection] = useSelectionParams();
  const layerInputs = useLayerContext(field, MAPPED_SOURCES);
  const { context, inputStates } = layerInputs;
  // Saved zones can load before the imports, and would then be the default layer.
  const inputSelection =
    inputStates.catalog.status === 'loading'
      ? undefined
      : resolveZoneInput(context, selection)?.selection;
  const { choice, layer, status, error, retry } = useLayer(layerInputs, inputSelection);
  const { unitSystem } = context.localization;
  const startPosition = useStartPosition();
  const round = useMemo(
    () => layer && proposeRound(layer, grid, { unitSystem, startPosition }),
    [layer, grid, unitSystem, startPosition],
  );
  const starting = useMutation({
    mutationFn: () => startRound({ ...round, name: formatInput(choice) }),
  });

  const footer = activeRound ? (
    <Button icon="walk" label={t('scouting.continue')} onPress={() => showGuidance(activeRound)} />
  ) : (
    <>
      <ErrorBanner error={starting.error} />
      <Button
        icon="walk"
        label={t('scouting.start')}
        isLoading={starting.isPending}
        onPress={() => starting.mutate()}
      />
    </>
  );

  function renderProposal() {
    if (status === 'empty') {
      return (
        <EmptyState
          icon="footsteps-outline"
          title={t('scouting.empty.title')}
          hint={t('scouting.empty.hint')}
          actionLabel={t('imports.upload.title')}
          onAction={canEdit && (() => navigation.replace('Uploads', { fieldId }))}
        />
      );
    }
    return (
      <Columns>
        <Card>
          {choice ? (
            <LayerPicker
              label={t('analysis.picker.layer')}
              context={context}
              choice={choice}
              metrics={listMappedMetrics(context)}
              hasStatistic={false}
              onChange={setSelection}
            />
          ) : null}
          {status === 'loading' ? <LoadingState /> : null}
          {status === 'error' ? <ErrorBanner error={error} onRetry={retry} /> : null}
          {layer && !round ? <Banner tone="neutral" message={t('scouting.noSpots')} /> : null}
          {round ? (
            <>
              <AppText variant="strong">
                {t('scouting.proposal', { count: round.stops.length - 1 })}
              </AppText>
              <RoundMap field={field} grid={grid} layer={layer} round={round} />
            </>
          ) : null}
        </Card>
        {round ? <StopList field={field} grid={grid} round={round} /> : null}
      </Columns>
    );
  }

  return (
    <ScrollScreen
      contentStyle={COLUMNS_PAGE_STYLE}
      footer={canEdit && (activeRound || round) ? footer : null}
    >
      {activeRound ? <Banner message={t('scouting.activeRound')} /> : renderProposal()}
      {rounds.length > 0 ? (
        <Card title={t('scouting.rounds')}>
          {rounds.map((item) => (
            <RoundRow
              key={item.id}
              round={item}
              timeZone={field.timeZone}
              onPress={() => navigation.navigate('ScoutingRound', { fieldId, roundId: item.id })}
            />
          ))}
        </Card>
      ) : null}
      {roundState.status === 'error' ? <ErrorBanner error={roundState.error} /> : null}
    </ScrollScreen>
  );
}

export default withField(ScoutingScreen);
