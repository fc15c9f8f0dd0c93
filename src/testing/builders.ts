import type { Competition, Match, MatchEvent, Player, PossessionSample, Team } from '@/api/generated';
import { analyzeMatch, createEventLog, type MatchAnalysis } from '@/stats';

export const MATCH_ID = 'match-1';
export const HOME_TEAM_ID = 'home';
export const AWAY_TEAM_ID = 'away';

export function buildCompetition(overrides: Partial<Competition> = {}): Competition {
  return {
    id: 'competition-1',
    name: 'Northern League',
    country: 'Albion',
    seasonId: 'season-1',
    seasonLabel: '2026/27',
    coverageLevel: 'full',
    ...overrides,
  };
}

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return { id: HOME_TEAM_ID, name: 'Harbour City', shortName: 'Harbour', colourHex: '#2456C9', ...overrides };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return {
    id: 'home-9',
    name: 'A. Striker',
    teamId: HOME_TEAM_ID,
    shirtNumber: 9,
    position: 'FW',
    isStarter: true,
    ...overrides,
  };
}

/** Builds a finished 0-0 match. Its team and competition ids follow the embedded records. */
export function buildMatch(overrides: Partial<Match> = {}): Match {
  const {
    competition = buildCompetition(),
    homeTeam = buildTeam(),
    awayTeam = buildTeam({
      id: AWAY_TEAM_ID,
      name: 'Moorland Rovers',
      shortName: 'Moorland',
      colourHex: '#D8232F',
    }),
  } = overrides;
  return {
    id: MATCH_ID,
    competition,
    competitionId: competition.id,
    homeTeam,
    homeTeamId: homeTeam.id,
    awayTeam,
    awayTeamId: awayTeam.id,
    kickoffUtc: '2027-01-09T15:00:00Z',
    venue: 'Quayside Park',
    status: 'finished',
    period: null,
    minute: null,
    homeScore: 0,
    awayScore: 0,
    homeShootoutScore: null,
    awayShootoutScore: null,
    lastEventSeq: 0,
    logId: 'log-1',
    lineupVersion: 1,
    isStale: false,
    updatedAt: '2027-01-09T16:52:00Z',
    fetchedAt: '2027-01-09T16:52:00Z',
    ...overrides,
  };
}

let nextSeq = 1;

/**
 * Builds a completed home pass at 10:00. Each call takes a higher `seq`, so events built
 * with the same clock are in the order of the calls.
 */
export function buildEvent(overrides: Partial<MatchEvent> = {}): MatchEvent {
  const seq = overrides.seq ?? nextSeq++;
  return {
    id: `event-${seq}`,
    matchId: MATCH_ID,
    seq,
    firstSeq: seq,
    period: 1,
    minute: 10,
    second: 0,
    teamId: HOME_TEAM_ID,
    playerId: 'home-9',
    type: 'pass',
    outcome: 'success',
    x: 50,
    y: 50,
    ...overrides,
  };
}

export function buildEvents(count: number, overrides: Partial<MatchEvent> = {}): MatchEvent[] {
  return Array.from({ length: count }, () => buildEvent(overrides));
}

export function buildPossessionSample(overrides: Partial<PossessionSample> = {}): PossessionSample {
  return { matchId: MATCH_ID, minute: 1, homeShare: 0.5, ...overrides };
}

export function buildAnalysis(events: readonly MatchEvent[], match: Match = buildMatch()): MatchAnalysis {
  return analyzeMatch(createEventLog(events), match);
}
