import { useMemo } from 'react';

import type { QueryResult } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { useMatch } from '@/hooks/useMatch';
import { getOpponentColours, type TeamColours } from '@/utils/teamColours';

import type { Comparison, SideName } from './comparison';
import { resolveSubject, type Subject } from './subjects';

export type ColouredSubject = Subject & { colours: TeamColours };
export type Subjects = Record<SideName, ColouredSubject>;

/** Loads the matches of both sides, and gives the sides colours that differ, even for teammates. */
export function useSubjects(
  { kind, left, right }: Comparison,
  options?: { isLive: boolean },
): QueryResult<Subjects> & { dataUpdatedAt: number } {
  const theme = useTheme();
  const leftQuery = useMatch(left.matchId, options);
  const rightQuery = useMatch(right.matchId, options);
  const leftData = leftQuery.data;
  const rightData = rightQuery.data;

  const subjects = useMemo(() => {
    if (!leftData || !rightData) return undefined;
    const leftSubject = resolveSubject(leftData, kind, left.subjectId);
    const rightSubject = resolveSubject(rightData, kind, right.subjectId);
    const [leftColours, rightColours] = getOpponentColours(
      leftSubject.team.colourHex,
      rightSubject.team.colourHex,
      theme,
    );
    return {
      left: { ...leftSubject, colours: leftColours },
      right: { ...rightSubject, colours: rightColours },
    };
  }, [kind, left.subjectId, right.subjectId, leftData, rightData, theme]);

  const { isError, isPaused, refetch } = leftData ? rightQuery : leftQuery;
  const dataUpdatedAt = Math.min(leftQuery.dataUpdatedAt, rightQuery.dataUpdatedAt);
  return { data: subjects, isError, isPaused, refetch, dataUpdatedAt };
}

/** The last minute of the longer of the two matches. */
export function getLastMinute({ left, right }: Subjects): number {
  return Math.max(left.data.analysis.lastMinute, right.data.analysis.lastMinute);
}
