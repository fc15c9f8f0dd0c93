import { randomBytes } from 'node:crypto';

import { addMinutes } from 'date-fns';

import { buildCompetition, type CatalogueTeam } from '../catalogue';
import { generateMatch } from '../generator/generateMatch';
import { generateSquad, getPlayerId } from '../generator/squads';
import { getRegulationPeriod } from '../periods';
import { HALFTIME_SECONDS } from '../RealTimeClock';
import type { FeedCompetition, FeedEvent, FeedPlayer, Side } from '../records';
import { ServedMatch } from '../ServedMatch';
import type { EventSpec, MatchSpec, PlayTarget } from './types';

const DEFAULT_LIVE_MINUTE = 30;
const DEFAULT_TEAMS: Record<Side, Omit<CatalogueTeam, 'id'>> = {
  home: { name: 'Harbour Town', shortName: 'Harbour', colourHex: '#1E6FD9', venue: 'Dock Street' },
  away: { name: 'Riverside United', shortName: 'Riverside', colourHex: '#D92B2B', venue: 'Mill Lane' },
};

function createId(prefix: string): string {
  return `${prefix}-${randomBytes(4).toString('hex')}`;
}

function buildSpecCompetition({ competition, coverageLevel = 'full' }: MatchSpec): FeedCompetition {
  if (competition) {
    const id = competition.id ?? createId('competition');
    return { ...buildCompetition(id, competition.name, 'England', coverageLevel), ...competition };
  }
  return coverageLevel === 'full'
    ? buildCompetition('friendlies', 'Club Friendlies', 'International')
    : buildCompetition('reserve-friendlies', 'Reserve Friendlies', 'International', 'basic');
}

function buildSquad(team: CatalogueTeam, names: Record<number, string> = {}): FeedPlayer[] {
  return generateSquad(team.id, team.name).map((player) => ({
    ...player,
    name: names[player.shirtNumber] ?? player.name,
  }));
}

function getKickoffUtc({ status = 'finished', minute = DEFAULT_LIVE_MINUTE }: MatchSpec): string {
  const live = -minute - (getRegulationPeriod(minute) === 1 ? 0 : HALFTIME_SECONDS / 60);
  const offsetMinutes = { scheduled: 24 * 60, postponed: 60, live, halftime: -50, finished: -120 }[status];
  return addMinutes(new Date(), offsetMinutes).toISOString();
}

export function buildSpecEvent(match: ServedMatch, spec: EventSpec): Omit<FeedEvent, 'seq'> {
  const { side = 'home', shirtNumber = 9, type = 'pass', ...fields } = spec;
  const record = match.file.match;
  const teamId = side === 'home' ? record.homeTeamId : record.awayTeamId;
  const isShot = ['shot', 'goal', 'missed_penalty'].includes(type);
  return {
    id: createId('event'),
    matchId: record.id,
    period: spec.minute === undefined ? match.period : getRegulationPeriod(spec.minute),
    minute: record.minute ?? 0,
    second: 0,
    teamId,
    playerId: getPlayerId(teamId, shirtNumber),
    type,
    outcome: 'success',
    x: isShot ? 90 : 50,
    y: 50,
    ...(isShot && { endX: 100, endY: 50 }),
    ...(['pass', 'cross'].includes(type) && { endX: 65, endY: 40 }),
    ...fields,
  };
}

export function playToTarget(match: ServedMatch, target: PlayTarget): void {
  if (typeof target === 'string') return match.playUntilBreak(target);
  match.playUntil({
    period: target.period ?? getRegulationPeriod(target.minute),
    seconds: target.minute * 60,
  });
}

export function buildSpecMatch(spec: MatchSpec): ServedMatch {
  const { status = 'finished', minute = DEFAULT_LIVE_MINUTE, period, events, possession, playerNames } = spec;
  const id = createId('match');
  const homeTeam = { id: createId('team'), ...DEFAULT_TEAMS.home, ...spec.homeTeam };
  const awayTeam = { id: createId('team'), ...DEFAULT_TEAMS.away, ...spec.awayTeam };
  const script = generateMatch({
    seed: 1,
    ...spec,
    id,
    homeTeam,
    awayTeam,
    competition: buildSpecCompetition(spec),
    kickoffUtc: spec.kickoffUtc ?? getKickoffUtc(spec),
    players: [...buildSquad(homeTeam, playerNames?.home), ...buildSquad(awayTeam, playerNames?.away)],
  });
  if (events) Object.assign(script, { events: [], possession: [] });
  if (possession) script.possession = possession.map((sample) => ({ matchId: id, ...sample }));

  const match = ServedMatch.fromScript(script);
  if (status === 'scheduled' || status === 'postponed') match.setStatus(status);
  else playToTarget(match, status === 'live' ? { minute, period } : status);
  for (const event of events ?? []) match.deliverEvent(buildSpecEvent(match, event));
  return match;
}
