import RouteOverlay from '../../components/field/RouteOverlay';
import GridPreview from '../Analysis/GridPreview';

/** More numbers would cover each other, so then only the first stop has one. */
const MAX_NUMBERED_COUNT = 60;

/** The field with the `positions` of a sampling plan or a scouting round, numbered in walking order. */
export default function RouteMap({ positions, ...previewProps }) {
  const stops = positions.map((position, index) => ({
    position,
    number: index === 0 || positions.length <= MAX_NUMBERED_COUNT ? index + 1 : undefined,
  }));
  return (
    <GridPreview
      {...previewProps}
      renderOverlay={(viewport) => <RouteOverlay viewport={viewport} stops={stops} />}
    />
  );
}
