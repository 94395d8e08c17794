import { containsPosition, isAccurateFix } from '@barazda/core';
import { useState } from 'react';
import { useLocation } from '../location/useLocation';

/** The first accurate GPS position inside the field, or null. It does not follow later fixes. */
export function usePositionInField(field, isEnabled) {
  const [position, setPosition] = useState(null);
  const { fix } = useLocation({ isEnabled: isEnabled && !position });

  const isAccurate = isEnabled && fix && isAccurateFix(fix);
  if (!position && isAccurate && containsPosition(field.boundary, fix.position)) {
    setPosition(fix.position);
  }
  return position;
}
