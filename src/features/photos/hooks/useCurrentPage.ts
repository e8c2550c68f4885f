import { clamp } from 'es-toolkit';
import { useState } from 'react';

/** Follows the current photo as its list changes. When that photo leaves, the next takes its place. */
export function useCurrentPage(
  assetIds: string[],
  startId?: string,
): [number, (assetId: string) => void] {
  const [current, setCurrent] = useState({ assetId: startId, index: 0 });
  const found = current.assetId === undefined ? -1 : assetIds.indexOf(current.assetId);
  const index = found >= 0 ? found : clamp(assetIds.length - 1, 0, current.index);
  if (index !== current.index || assetIds[index] !== current.assetId) {
    setCurrent({ assetId: assetIds[index], index });
  }
  return [index, (assetId) => setCurrent((before) => ({ ...before, assetId }))];
}
