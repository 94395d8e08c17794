import { computeBounds, mergeBounds, padBounds } from '@barazda/core';
import { useState } from 'react';
import { useLocation } from '../location/useLocation';

const START_MARGIN_M = 300;

/** Where the editor opens: its boundary, else the farm, else the first GPS fix, else undefined. */
export function useEditorStartBounds(boundary, otherFields) {
  const [startBounds, setStartBounds] = useState(() =>
    boundary ? computeBounds(boundary) : undefined,
  );
  const { fix } = useLocation({ isEnabled: !startBounds });
  if (!startBounds && otherFields.length > 0) {
    setStartBounds(padBounds(mergeBounds(otherFields.map(({ bounds }) => bounds)), START_MARGIN_M));
  } else if (!startBounds && fix) {
    setStartBounds(padBounds([...fix.position, ...fix.position], START_MARGIN_M));
  }
  return startBounds;
}
