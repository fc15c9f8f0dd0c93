import { ALBION_LEAGUE, getTeam, type CatalogueTeam } from '../catalogue';
import type { FeedCompetition, FeedEvent, FeedPlayer, FeedTeam, MatchFile, Score } from '../records';
import { countGoals } from '../score';
import { drawIncidents, drawScore, drawSubstitutions, type Incident } from './incidents';
import { Lineup } from './Lineup';
import { MatchState } from './MatchState';
import { playPeriod } from './playPeriod';
import { Random } from './Random';
import { playShootout } from './shooting';
import { generateSquad } from './squads';

/** The options that decide what happens in a match. */
export interface PlayOptions {
  /** Defaults to the match id. */
  seed?: string | number;
  /** Scales the number of events. 1 gives about 1,150. */
  tempo?: number;
  /** The final score, with goals at random minutes. Ignored when `incidents` is given. */
  score?: Score;
  /** Every goal, missed penalty and red card of the match. */
  incidents?: Incident[];
  /** Adds extra time, and a shoot-out that ends with this score. */
  shootoutScore?: Score;
  /** Delivers the first goal with the wrong scorer, and corrects it a few events later. */
  hasCorrection?: boolean;
}

export interface MatchOptions extends PlayOptions {
  id: string;
  competition?: FeedCompetition;
  homeTeam?: CatalogueTeam;
  awayTeam?: CatalogueTeam;
  /** Both squads. Defaults to the squads generated from the team ids. */
  players?: FeedPlayer[];
  kickoffUtc?: string;
}

const BASIC_COVERAGE_TYPES = new Set(['goal', 'missed_penalty', 'card', 'substitution']);
const CORRECTION_DELAY_EVENT_COUNT = 8;

function addScorerCorrection(events: FeedEvent[], players: FeedPlayer[]): FeedEvent[] {
  const goalIndex = events.findIndex((event) => event.type === 'goal');
  const goal = events[goalIndex];
  if (!goal) throw new Error('hasCorrection needs a match with a goal.');
  const teammate = players.findLast(
    (player) => player.isStarter && player.teamId === goal.teamId && player.id !== goal.playerId,
  );
  return events
    .with(goalIndex, { ...goal, playerId: teammate?.id ?? null })
    .toSpliced(goalIndex + CORRECTION_DELAY_EVENT_COUNT, 0, goal);
}

function playMatch(options: MatchOptions, teams: MatchFile['teams'], players: FeedPlayer[]): MatchState {
  const random = new Random(options.seed ?? options.id);
  const createLineup = ({ id }: FeedTeam): Lineup =>
    new Lineup(
      id,
      players.filter((player) => player.teamId === id),
      random,
    );
  const incidents = options.incidents ?? drawIncidents(random, options.score ?? drawScore(random));
  const state = new MatchState({
    matchId: options.id,
    random,
    lineups: { home: createLineup(teams[0]), away: createLineup(teams[1]) },
    incidents: [...incidents, ...drawSubstitutions(random)],
    tempo: options.tempo ?? 1,
  });

  for (const period of options.shootoutScore ? [1, 2, 3, 4] : [1, 2]) playPeriod(state, period);
  if (options.shootoutScore) playShootout(state, options.shootoutScore);
  return state;
}

/** Generates a finished match. The same options always give the same match. */
export function generateMatch(options: MatchOptions): MatchFile {
  const { id, competition = ALBION_LEAGUE.competition, kickoffUtc = '2025-08-16T14:00:00Z' } = options;
  const { venue, ...homeTeam } = options.homeTeam ?? getTeam('northbridge');
  const { venue: _awayVenue, ...awayTeam } = options.awayTeam ?? getTeam('calder');
  const players = options.players ?? [...generateSquad(homeTeam.id), ...generateSquad(awayTeam.id)];
  const state = playMatch(options, [homeTeam, awayTeam], players);

  const isFullCoverage = competition.coverageLevel === 'full';
  const coveredEvents = state.events.filter(({ type }) => isFullCoverage || BASIC_COVERAGE_TYPES.has(type));
  const log = options.hasCorrection ? addScorerCorrection(coveredEvents, players) : coveredEvents;
  const [homeScore, awayScore] = countGoals(coveredEvents, homeTeam.id);
  return {
    competition,
    teams: [homeTeam, awayTeam],
    match: {
      id,
      competitionId: competition.id,
      kickoffUtc,
      homeTeamId: homeTeam.id,
      awayTeamId: awayTeam.id,
      status: 'finished',
      minute: null,
      homeScore,
      awayScore,
      venue,
      lastEventSeq: log.length,
    },
    players,
    events: log.map((event, index) => ({ ...event, seq: index + 1 })),
    possession: isFullCoverage ? state.getPossessionSamples() : [],
  };
}
