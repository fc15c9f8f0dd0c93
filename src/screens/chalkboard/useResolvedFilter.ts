import { useMemo } from 'react';

import { useAccess } from '@/hooks/useAccess';
import type { MatchData } from '@/hooks/useMatch';
import type { EventFilter } from '@/stats';

import { resolveFilter } from './filters';

export function useResolvedFilter(
  requested: EventFilter | undefined,
  { match, playersById }: MatchData,
): EventFilter {
  const { isUnlocked } = useAccess('chalkboards');
  return useMemo(
    () => resolveFilter(requested, { match, playersById }, isUnlocked),
    [requested, match, playersById, isUnlocked],
  );
}
