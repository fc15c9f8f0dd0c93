/** The records of the feed contract, as a provider sends them. The app's own types come from the server. */

export const MATCH_STATUSES = ['scheduled', 'live', 'halftime', 'finished', 'postponed'] as const;

export type MatchStatus = (typeof MATCH_STATUSES)[number];
export type Position = 'GK' | 'DF' | 'MF' | 'FW';
export type Side = 'home' | 'away';
export type SetPiece = 'corner' | 'free_kick' | 'throw_in' | 'goal_kick' | 'penalty';
export type Score = [home: number, away: number];

export type EventType =
  | 'pass'
  | 'shot'
  | 'cross'
  | 'take_on'
  | 'tackle'
  | 'interception'
  | 'clearance'
  | 'foul'
  | 'goal'
  | 'card'
  | 'substitution'
  | 'missed_penalty'
  | 'chance_created';

export interface FeedCompetition {
  id: string;
  name: string;
  country: string;
  seasonId: string;
  seasonLabel: string;
  coverageLevel: 'full' | 'basic';
}

export interface FeedTeam {
  id: string;
  name: string;
  shortName: string;
  colourHex: string;
}

export interface FeedPlayer {
  id: string;
  name: string;
  teamId: string;
  shirtNumber: number;
  position: Position;
  isStarter: boolean;
}

export interface FeedMatch {
  id: string;
  competitionId: string;
  kickoffUtc: string;
  homeTeamId: string;
  awayTeamId: string;
  status: MatchStatus;
  minute: number | null;
  homeScore: number;
  awayScore: number;
  venue: string;
  lastEventSeq: number;
}

export interface FeedEvent {
  id: string;
  matchId: string;
  seq: number;
  period: number;
  minute: number;
  second: number;
  teamId: string;
  playerId: string | null;
  type: EventType;
  outcome: 'success' | 'fail' | 'none';
  x: number;
  y: number;
  endX?: number | null;
  endY?: number | null;
  cardColour?: 'yellow' | 'second_yellow' | 'red';
  relatedPlayerId?: string;
  isDeleted?: boolean;
  isOwnGoal?: boolean;
  isHeader?: boolean;
  setPiece?: SetPiece;
}

export interface PossessionSample {
  matchId: string;
  minute: number;
  homeShare: number;
}

export interface MatchFile {
  competition: FeedCompetition;
  teams: [home: FeedTeam, away: FeedTeam];
  match: FeedMatch;
  players: FeedPlayer[];
  events: FeedEvent[];
  possession: PossessionSample[];
}
