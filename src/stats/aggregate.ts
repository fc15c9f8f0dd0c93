import type { Player } from '@/api/generated';

import type { MatchAnalysis } from './analysis';
import { addFigures, countEvent, createFigures, deriveFigures, type Figures } from './figures';
import type { MinuteRange } from './ranges';

export interface RangeAggregate {
  /** Both teams, by id. */
  teams: Record<string, Figures>;
  /** The players with an event in the range, by id. */
  players: Record<string, Figures>;
}

export interface RankedPlayer {
  player: Player;
  figures: Figures;
}

const EMPTY_FIGURES: Figures = createFigures();

/** One team's figures by player id. Events without a player are under null. */
type FiguresByPlayer = Map<string | null, Figures>;

function sumFigures(figuresByPlayer: FiguresByPlayer): Figures {
  const total = createFigures();
  figuresByPlayer.forEach((figures) => addFigures(total, figures));
  return deriveFigures(total);
}

/** Returns every team's and player's figures for `range`, from one pass over the events. */
export function aggregateRange(analysis: MatchAnalysis, range: MinuteRange): RangeAggregate {
  const { homeTeamId, awayTeamId } = analysis;
  const { startMinute, endMinute } = range;
  const home: FiguresByPlayer = new Map();
  const away: FiguresByPlayer = new Map();

  for (const event of analysis.events) {
    if (event.rangeMinute < startMinute || event.rangeMinute > endMinute) continue;
    const figuresByPlayer = event.teamId === homeTeamId ? home : away;
    let figures = figuresByPlayer.get(event.playerId);
    if (!figures) {
      figures = createFigures();
      figuresByPlayer.set(event.playerId, figures);
    }
    countEvent(figures, event);
  }

  const players: Record<string, Figures> = {};
  for (const [playerId, figures] of [...home, ...away]) {
    if (playerId !== null) players[playerId] = deriveFigures(figures);
  }
  return { teams: { [homeTeamId]: sumFigures(home), [awayTeamId]: sumFigures(away) }, players };
}

export function getTeamFigures(aggregate: RangeAggregate, teamId: string): Figures {
  return aggregate.teams[teamId] ?? EMPTY_FIGURES;
}

export function getPlayerFigures(aggregate: RangeAggregate, playerId: string): Figures {
  return aggregate.players[playerId] ?? EMPTY_FIGURES;
}

/** Returns the `players` who were on the ball in the range, by influence and then by number of actions. */
export function rankPlayers(aggregate: RangeAggregate, players: readonly Player[]): RankedPlayer[] {
  return players
    .map((player) => ({ player, figures: getPlayerFigures(aggregate, player.id) }))
    .filter(({ figures }) => figures.actionCount > 0)
    .sort(
      (first, second) =>
        second.figures.influenceScore - first.figures.influenceScore ||
        second.figures.actionCount - first.figures.actionCount,
    );
}
