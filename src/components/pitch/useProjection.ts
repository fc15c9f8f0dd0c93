import { useMemo } from 'react';

import { createProjection, type PitchOptions, type PitchProjection } from './projection';

/** Returns a projection that keeps its identity while `options` are equal. Mark geometry is cached on it. */
export function useProjection({ view, width, depthMetres, markScale }: PitchOptions): PitchProjection {
  return useMemo(
    () => createProjection({ view, width, depthMetres, markScale }),
    [view, width, depthMetres, markScale],
  );
}
