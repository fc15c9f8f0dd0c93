import type { EventCategory, EventFilter, MinuteRange } from '@/stats';

/** A team, or one of its players, in one match. */
export interface ShareSide {
  matchId: string;
  teamId: string;
  playerId?: string;
}

/** What the Share Composer draws. */
export type ShareSubject =
  | { kind: 'chalkboard'; matchId: string; filter: EventFilter; range: MinuteRange }
  | { kind: 'halves'; matchId: string; filter: EventFilter }
  | { kind: 'comparison'; left: ShareSide; right: ShareSide; categories: EventCategory[]; range: MinuteRange }
  | { kind: 'player'; matchId: string; playerId: string; range: MinuteRange }
  | { kind: 'buildUp'; matchId: string; goalEventId: string }
  | { kind: 'influence'; matchId: string; teamId: string; range: MinuteRange }
  | { kind: 'passNetwork'; matchId: string; teamId: string; range: MinuteRange };

export type ShareSubjectOf<Kind extends ShareSubject['kind']> = Extract<ShareSubject, { kind: Kind }>;
