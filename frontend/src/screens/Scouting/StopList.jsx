import { findNearestCellIndex } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { TONES } from '../../constants/theme';
import { useLayerProfiles } from '../../hooks/scouting/useLayerProfiles';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../Records/eventPresentation';
import { Explanation } from './CellExplanation';

const STOP_TONES = { weak: 'warning', strong: 'success', reference: 'success' };

/** A card for each stop of a proposed or saved `round`, ending with any `renderDetails(stop, index)`. */
export default function StopList({ field, grid, round, renderDetails }) {
  const { t } = useTranslation();
  const { formatArea, formatQuantity, formatTime } = useFormatters();
  const profileState = useLayerProfiles(field);

  function describeStop({ areaHa, mean, category }) {
    const area = areaHa && formatArea(areaHa);
    const value = formatQuantity(mean, round.unit, undefined, round.bushelWeightLb);
    return area && !category
      ? t('analysis.spots.details', { area, mean: value })
      : joinParts([area, category ?? value]);
  }

  function renderOutcome({ leftAt, isSkipped }) {
    if (!leftAt) return null;
    const label = isSkipped
      ? t('scouting.round.skipped')
      : t('scouting.round.visited', { time: formatTime(leftAt, field.timeZone) });
    return <Badge tone={isSkipped ? 'neutral' : 'success'} label={label} />;
  }

  return round.stops.map((stop, index) => {
    const { kind, position } = stop;
    const title = t(`scouting.stops.${kind}`);
    const tone = STOP_TONES[kind] ?? 'neutral';
    return (
      <Card key={index} role="group" aria-label={`${index + 1}. ${title}`}>
        <ListRow
          icon={
            <AppText variant="strong" color={TONES[tone].color}>
              {index + 1}
            </AppText>
          }
          tone={tone}
          title={title}
          subtitle={describeStop(stop)}
          trailing={renderOutcome(stop)}
        />
        <Explanation profileState={profileState} cellIndex={findNearestCellIndex(grid, position)} />
        {renderDetails?.(stop, index)}
      </Card>
    );
  });
}
