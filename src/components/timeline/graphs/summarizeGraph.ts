import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { getExpectedGoalsRace, getMomentum, isInRange, type MinuteRange } from '@/stats';
import { formatRange } from '@/utils/formatRange';
import { formatExpectedGoals } from '@/utils/formatStat';
import { getPossessionPercentages } from '@/utils/possession';

import { getTotal } from './ExpectedGoalsGraph';
import type { GraphKind } from './types';

function getSideValues({ analysis, possession }: MatchData, graph: GraphKind, range: MinuteRange) {
  if (graph === 'possession') return getPossessionPercentages(possession, range);
  if (graph === 'momentum') {
    const points = getMomentum(analysis).filter(({ minute }) => isInRange(minute, range));
    return {
      home: points.filter(({ value }) => value > 0).length,
      away: points.filter(({ value }) => value < 0).length,
    };
  }
  const race = getExpectedGoalsRace(analysis, range);
  return { home: formatExpectedGoals(getTotal(race.home)), away: formatExpectedGoals(getTotal(race.away)) };
}

/** Says in words what a graph shows in `range`, for screen readers. */
export function summarizeGraph(data: MatchData, graph: GraphKind, range: MinuteRange): string {
  const values = getSideValues(data, graph, range);
  if (!values) return i18n.t('timeline.graph.noPossession');
  return i18n.t(`timeline.graph.${graph}.summary`, {
    ...values,
    range: formatRange(range, data.analysis.lastMinute),
    homeTeam: data.match.homeTeam.shortName,
    awayTeam: data.match.awayTeam.shortName,
  });
}
