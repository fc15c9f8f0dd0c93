import type { FeedPlayer } from '../records';
import { getDistanceMetres, type Point } from './geometry';
import type { Random } from './Random';
import { FORMATION, type FormationSlot } from './squads';

export interface ActivePlayer {
  id: string;
  slot: FormationSlot;
  isBooked: boolean;
  isSubstitute: boolean;
}

const OFFSIDE_LINE_X = 85;

/** Returns where `player` stands: the formation follows the ball, and the goalkeeper barely does. */
export function getPlayerPoint({ slot }: ActivePlayer, ball: Point): Point {
  const followRatio = slot.position === 'GK' ? 0.1 : 0.5;
  return {
    x: Math.min(OFFSIDE_LINE_X, slot.x + (ball.x - 50) * followRatio),
    y: slot.y + (ball.y - 50) * followRatio * 0.2,
  };
}

/** One team's players on the pitch and on the bench while a match is generated. */
export class Lineup {
  players: ActivePlayer[];
  private bench: FeedPlayer[];

  constructor(
    readonly teamId: string,
    squad: FeedPlayer[],
    private readonly random: Random,
  ) {
    this.players = squad.flatMap(({ id, shirtNumber }) => {
      const slot = FORMATION.find((candidate) => candidate.shirtNumber === shirtNumber);
      return slot ? [{ id, slot, isBooked: false, isSubstitute: false }] : [];
    });
    this.bench = squad.filter((player) => !player.isStarter && player.position !== 'GK');
  }

  get outfieldPlayers(): ActivePlayer[] {
    return this.players.filter(({ slot }) => slot.position !== 'GK');
  }

  drawNearestPlayer(point: Point, candidates: ActivePlayer[] = this.outfieldPlayers): ActivePlayer {
    return this.random.drawItem(candidates, (player) =>
      Math.exp(-getDistanceMetres(getPlayerPoint(player, point), point) / 5),
    );
  }

  removePlayer(player: ActivePlayer): void {
    this.players = this.players.filter((candidate) => candidate !== player);
  }

  /** Replaces a starter other than `ballCarrier` with a bench player of the same position. */
  substitutePlayer(ballCarrier: ActivePlayer): { leavingId: string; enteringId: string } {
    const starters = this.outfieldPlayers.filter((player) => !player.isSubstitute && player !== ballCarrier);
    const leaving = this.random.drawItem(starters, ({ slot }) => slot.x ** 2);
    const entering = this.random.drawItem(this.bench, ({ position }) =>
      position === leaving.slot.position ? 100 : 1,
    );
    this.bench = this.bench.filter((player) => player !== entering);
    this.removePlayer(leaving);
    this.players.push({ id: entering.id, slot: leaving.slot, isBooked: false, isSubstitute: true });
    return { leavingId: leaving.id, enteringId: entering.id };
  }
}
