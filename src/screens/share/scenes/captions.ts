import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { findRangePreset, formatMatchClock, type MinuteRange } from '@/stats';
import { foldText } from '@/utils/foldText';
import { describeRange } from '@/utils/formatRange';
import { joinDetails } from '@/utils/joinDetails';
import { formatMatchTitle, getShootoutLabels } from '@/utils/matchStatus';

import type { Participant } from './participant';
import type { CardHeading } from './types';

const MAX_FILE_NAME_WORD_COUNT = 8;

/** "Harbour 2–1 Moorland", with any shoot-out. */
export function describeResult({ match }: MatchData): string {
  const shootout = getShootoutLabels(match);
  return shootout ? `${formatMatchTitle(match)} (${shootout.shortLabel})` : formatMatchTitle(match);
}

export function describeMatch(data: MatchData): string {
  const { competition } = data.match;
  return joinDetails([describeResult(data), `${competition.name} ${competition.seasonLabel}`]);
}

/** Names `range` as a condition. The whole of a finished match is none. */
export function describePeriod({ match, analysis }: MatchData, range: MinuteRange): string[] {
  const { lastMinute } = analysis;
  if (findRangePreset(range, lastMinute) !== 'fullMatch') return [describeRange(range, lastMinute)];
  if (match.status === 'finished') return [];
  if (match.status === 'halftime') return [i18n.t('share.periods.atHalftime')];
  const clock = formatMatchClock(match);
  return clock ? [i18n.t('share.periods.after', { clock })] : [];
}

export function buildHeading(
  data: MatchData,
  participant: Participant,
  topic: string,
  conditions: string[],
): CardHeading {
  return {
    emblem: participant,
    title: joinDetails([participant.name, topic]),
    context: describeMatch(data),
    conditions,
    colours: [participant.colours, participant.colours],
  };
}

/** Ends `clause` with its `conditions` in brackets, and a full stop. */
export function buildSentence(clause: string, conditions: string[]): string {
  const details = conditions.map((condition) => condition.charAt(0).toLowerCase() + condition.slice(1));
  return details.length > 0 ? `${clause} (${details.join(', ')}).` : `${clause}.`;
}

/** Joins `words` into a name that every file system and receiving app accepts. */
export function buildFileStem(...words: string[]): string {
  const letters = foldText(['chalkline', ...words].join(' '));
  return (letters.match(/[a-z0-9]+/g) ?? []).slice(0, MAX_FILE_NAME_WORD_COUNT).join('-');
}
