import { describeConditions } from '@/components/pitch';
import { darkTheme } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import type { ShareSubjectOf } from '@/navigation/shareSubject';
import { RANGE_PRESETS, type EventFilter } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';
import { getOpponentColours } from '@/utils/teamColours';

import {
  buildFileStem,
  buildHeading,
  buildSentence,
  describeMatch,
  describePeriod,
  describeResult,
} from './captions';
import { buildEventPanel } from './eventPanel';
import { describeCategories, describeEvents } from './eventText';
import { getParticipant } from './participant';
import type { Scene } from './types';

function describeFilter(data: MatchData, filter: EventFilter): string[] {
  if (!filter.passPair) return describeConditions(filter);
  const [first, second] = filter.passPair.map((id) => getParticipant(data, filter.teamId, id).shortName);
  return [i18n.t('share.passPair', { first, second }), ...describeConditions(filter)];
}

export function buildChalkboardScene(
  { filter, range }: ShareSubjectOf<'chalkboard'>,
  data: MatchData,
): Scene | null {
  const panel = buildEventPanel(data, filter, range);
  if (panel.events.length === 0) return null;
  const participant = getParticipant(data, filter.teamId, filter.playerId);
  const topic = describeCategories(filter.categories);
  const conditions = [...describePeriod(data, range), ...describeFilter(data, filter)];
  const clause = i18n.t('share.text.against', {
    name: participant.shortName,
    action: describeEvents(panel.events, filter),
    opponent: participant.opponent.shortName,
  });
  return {
    heading: buildHeading(data, participant, topic, conditions),
    panels: [panel],
    text: buildSentence(clause, conditions),
    fileStem: buildFileStem(participant.shortName, topic),
  };
}

export function buildHalvesScene({ filter }: ShareSubjectOf<'halves'>, data: MatchData): Scene | null {
  const first = buildEventPanel(data, filter, RANGE_PRESETS.firstHalf);
  const second = buildEventPanel(data, filter, RANGE_PRESETS.secondHalf);
  if (first.events.length + second.events.length === 0) return null;
  const participant = getParticipant(data, filter.teamId, filter.playerId);
  const topic = describeCategories(filter.categories);
  const conditions = describeFilter(data, filter);
  const clause = i18n.t('share.text.halves', {
    name: participant.shortName,
    opponent: participant.opponent.shortName,
    firstAction: describeEvents(first.events, filter),
    secondAction: describeEvents(second.events, filter),
  });
  return {
    heading: buildHeading(data, participant, topic, conditions),
    panels: [
      { ...first, name: i18n.t('timeline.presets.firstHalf') },
      { ...second, name: i18n.t('timeline.presets.secondHalf') },
    ],
    text: buildSentence(clause, conditions),
    fileStem: buildFileStem(participant.shortName, topic, 'halves'),
  };
}

export function buildComparisonScene(
  { left, right, categories, range }: ShareSubjectOf<'comparison'>,
  leftData: MatchData,
  rightData: MatchData,
): Scene | null {
  const isOneMatch = left.matchId === right.matchId;

  function buildSide({ teamId, playerId }: typeof left, data: MatchData) {
    const filter = { teamId, playerId, categories };
    const participant = getParticipant(data, teamId, playerId);
    const panel = buildEventPanel(data, filter, range);
    const clause = i18n.t(isOneMatch ? 'share.text.statement' : 'share.text.against', {
      name: participant.shortName,
      action: describeEvents(panel.events, filter),
      opponent: participant.opponent.shortName,
    });
    const teamName = participant.player && participant.team.shortName;
    return {
      participant,
      clause,
      panel: { ...panel, name: participant.name, detail: isOneMatch ? teamName : describeResult(data) },
    };
  }

  const first = buildSide(left, leftData);
  const second = buildSide(right, rightData);
  if (first.panel.events.length + second.panel.events.length === 0) return null;
  const colours = getOpponentColours(
    first.participant.team.colourHex,
    second.participant.team.colourHex,
    darkTheme,
  );
  const names = i18n.t('common.fixture', {
    home: first.participant.shortName,
    away: second.participant.shortName,
  });
  const topic = describeCategories(categories);
  const conditions = [...new Set([leftData, rightData].flatMap((data) => describePeriod(data, range)))];
  const competitions = new Set([leftData, rightData].map(({ match }) => match.competition.name));
  return {
    heading: {
      title: joinDetails([names, topic]),
      context: isOneMatch ? describeMatch(leftData) : joinDetails([...competitions]),
      conditions,
      colours,
    },
    panels: [
      { ...first.panel, emblem: { ...first.participant, colours: colours[0] } },
      { ...second.panel, emblem: { ...second.participant, colours: colours[1] } },
    ],
    text: buildSentence(`${first.clause}; ${second.clause}`, conditions),
    fileStem: buildFileStem(names, topic),
  };
}
