import type { Player, Position } from '@/api/generated';

import type { MatchAnalysis } from './analysis';
import type { AnalyzedEvent } from './analyzedEvents';
import { isSendingOff } from './eventKinds';
import type { MinuteRange } from './ranges';

export interface LineupEntry {
  player: Player;
  /** The substitution that brought the player on. */
  substitutedOn: AnalyzedEvent | null;
  /** The substitution that took the player off. */
  substitutedOff: AnalyzedEvent | null;
  cards: AnalyzedEvent[];
}

export interface Lineup {
  /** By position, then by shirt number. */
  starters: LineupEntry[];
  /** The bench players who came on, in order of entry. */
  substitutes: LineupEntry[];
  unusedSubstitutes: LineupEntry[];
}

const POSITION_ORDER: readonly Position[] = ['GK', 'DF', 'MF', 'FW'];

function comparePlayers(first: Player, second: Player): number {
  return (
    POSITION_ORDER.indexOf(first.position) - POSITION_ORDER.indexOf(second.position) ||
    first.shirtNumber - second.shirtNumber
  );
}

/** Returns what happened to `player` in the whole match. */
export function getLineupEntry(analysis: MatchAnalysis, player: Player): LineupEntry {
  const entry: LineupEntry = { player, substitutedOn: null, substitutedOff: null, cards: [] };
  for (const event of analysis.events) {
    if (event.type === 'card' && event.playerId === player.id) entry.cards.push(event);
    if (event.type !== 'substitution') continue;
    if (event.playerId === player.id) entry.substitutedOff = event;
    if (event.relatedPlayerId === player.id) entry.substitutedOn = event;
  }
  return entry;
}

export function getLineup(analysis: MatchAnalysis, players: readonly Player[], teamId: string): Lineup {
  const events = analysis.events.filter(({ type }) => type === 'card' || type === 'substitution');
  const entries = players
    .filter((player) => player.teamId === teamId)
    .sort(comparePlayers)
    .map((player) => getLineupEntry({ ...analysis, events }, player));
  const bench = entries.filter(({ player }) => !player.isStarter);
  return {
    starters: entries.filter(({ player }) => player.isStarter),
    substitutes: events.flatMap((event) => bench.filter((entry) => entry.substitutedOn === event)),
    unusedSubstitutes: bench.filter((entry) => !entry.substitutedOn),
  };
}

/** Returns how many minutes of `range` the player of `entry` spent on the pitch. */
export function getMinutesPlayed(entry: LineupEntry, range: MinuteRange): number {
  const entryMinute = entry.player.isStarter ? 0 : (entry.substitutedOn?.rangeMinute ?? Infinity);
  const exitMinute = (entry.substitutedOff ?? entry.cards.find(isSendingOff))?.rangeMinute ?? Infinity;
  return Math.max(0, Math.min(exitMinute, range.endMinute) - Math.max(entryMinute, range.startMinute - 1));
}
