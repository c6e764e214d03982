import type { Point } from '@waypost/domain/geo';
import { useState } from 'react';
import type { MapFocus } from './MapCanvas';

/**
 * Focuses on all `pointGroups`, and again when one more of them gets its first points, as with the first
 * GPS fix. Other changes to the points do not move the map under the user.
 */
export function useMapFocus(
  ...pointGroups: Point[][]
): [focus: MapFocus, setFocus: (focus: MapFocus) => void] {
  const groupCount = pointGroups.filter((points) => points.length > 0).length;
  const [focusedGroupCount, setFocusedGroupCount] = useState(groupCount);
  const [focus, setFocus] = useState<MapFocus>(() => ({ points: pointGroups.flat() }));
  if (groupCount > focusedGroupCount) {
    setFocusedGroupCount(groupCount);
    setFocus({ points: pointGroups.flat() });
  }
  return [focus, setFocus];
}
