import type { CatalogueTeam } from '../catalogue';
import type { PlayOptions } from '../generator/generateMatch';
import type { FeedCompetition, FeedEvent, MatchStatus, PossessionSample, Side } from '../records';

/** By default, a completed pass by the home team's number 9, at the match's current minute. */
export interface EventSpec extends Partial<Omit<FeedEvent, 'matchId' | 'seq' | 'teamId'>> {
  side?: Side;
  /** Starters wear 1 to 11, and substitutes 13, 14, 15, 17, 18, 21 and 23. */
  shirtNumber?: number;
}

/** A match that one test owns. Its clock stands still until the test moves it. */
export interface MatchSpec extends PlayOptions {
  /** Defaults to `finished`. */
  status?: MatchStatus;
  /** The elapsed minute of a live match. Defaults to 30. */
  minute?: number;
  /** Needed only for stoppage time and extra time. */
  period?: number;
  kickoffUtc?: string;
  coverageLevel?: FeedCompetition['coverageLevel'];
  /** Creates a competition, or joins the one that an earlier match created with the same `id`. */
  competition?: Partial<FeedCompetition> & Pick<FeedCompetition, 'name'>;
  /** Teams get new ids unless `id` is given. Matches that share a team id make up its form. */
  homeTeam?: Partial<CatalogueTeam>;
  awayTeam?: Partial<CatalogueTeam>;
  /** Player names by shirt number. */
  playerNames?: Partial<Record<Side, Record<number, string>>>;
  /** Replaces the generated events and possession. All of them are delivered at once. */
  events?: EventSpec[];
  possession?: Omit<PossessionSample, 'matchId'>[];
}

/** Changes the match record only, without delivering any event. */
export interface MatchChanges {
  status?: MatchStatus;
  minute?: number;
  period?: number;
  kickoffUtc?: string;
}

export type PlayTarget = 'halftime' | 'finished' | { minute: number; period?: number };

export type Fault =
  | { mode: 'slow'; delayMs: number }
  /** Closes the connection without a response. */
  | { mode: 'down' }
  /** Answers with `status`, such as 429 or 503. */
  | { mode: 'refusing'; status: number; retryAfterSeconds?: number }
  | { mode: 'invalid-json' };

export interface RequestCounts {
  total: number;
  faulted: number;
}
