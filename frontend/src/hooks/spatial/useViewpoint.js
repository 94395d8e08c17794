import { chooseViewpoint, computeDistanceM } from '@barazda/core';
import { useEffect, useMemo, useState } from 'react';
import { usePose } from './usePoseTracker';

/** Larger than GPS noise, so that the view does not rise and sink at the field's edge. */
const MIN_MOVE_M = 20;

/** Rises wherever the field would be a thin band, until the user chooses a viewpoint. */
export function useViewpoint(tracker, boundary, halfHeightTangent) {
  const position = usePose(tracker, ({ fix }) => fix.position);
  const [assessedPosition, setAssessedPosition] = useState(position);
  const [prefersRaised, setPrefersRaised] = useState(null);
  if (computeDistanceM(position, assessedPosition) > MIN_MOVE_M) setAssessedPosition(position);

  const { raisedHeightM, isThinBand } = useMemo(
    () => chooseViewpoint(boundary, assessedPosition, halfHeightTangent),
    [boundary, assessedPosition, halfHeightTangent],
  );
  const isRaised = prefersRaised ?? isThinBand;
  useEffect(
    () => tracker.setRaisedHeight(isRaised ? raisedHeightM : null),
    [tracker, isRaised, raisedHeightM],
  );
  return { isRaised, toggleViewpoint: () => setPrefersRaised(!isRaised) };
}
