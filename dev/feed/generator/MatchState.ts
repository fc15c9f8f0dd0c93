import { getRangeMinute, type MatchClock } from '../periods';
import type { FeedEvent, PossessionSample, SetPiece, Side } from '../records';
import { CENTRE_SPOT, rotatePoint, type Point } from './geometry';
import { getIncidentPeriod, type Incident, type IncidentType } from './incidents';
import type { ActivePlayer, Lineup } from './Lineup';
import type { Random } from './Random';

type EventFields = Pick<FeedEvent, 'type' | 'outcome'> & Partial<FeedEvent> & { end?: Point };

export interface MatchSetup {
  matchId: string;
  random: Random;
  lineups: Record<Side, Lineup>;
  incidents: Incident[];
  tempo: number;
}

export function getOtherSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The ball, the clock and the events so far of a match that is being generated. */
export class MatchState {
  readonly random: Random;
  readonly lineups: Record<Side, Lineup>;
  readonly events: FeedEvent[] = [];
  clock: MatchClock = { period: 1, seconds: 0 };
  /** The team in possession. `ball` is in its coordinates. */
  side: Side = 'home';
  ball: Point = CENTRE_SPOT;
  carrier: ActivePlayer;
  /** The set piece that the next action takes, if any. */
  restart: SetPiece | undefined;

  private pendingIncidents: Incident[];
  private readonly homeAdvantage: number;
  private readonly possessionSeconds = new Map<number, Record<Side, number>>();

  constructor(private readonly setup: MatchSetup) {
    this.random = setup.random;
    this.lineups = setup.lineups;
    this.pendingIncidents = [...setup.incidents].sort((left, right) => left.minute - right.minute);
    this.homeAdvantage = this.random.drawNormal(0.04, 0.18);
    this.carrier = this.attackers.drawNearestPlayer(CENTRE_SPOT);
  }

  get attackers(): Lineup {
    return this.lineups[this.side];
  }

  get defenders(): Lineup {
    return this.lineups[getOtherSide(this.side)];
  }

  /** Above 0 while the team in possession is the stronger one. It drifts, which gives spells of pressure. */
  get advantage(): number {
    const homeAdvantage = this.homeAdvantage + 0.25 * Math.sin(this.clock.seconds / 230);
    return this.side === 'home' ? homeAdvantage : -homeAdvantage;
  }

  /** Runs the clock while the ball is in play. A higher tempo fits more actions into a minute. */
  advanceClock(seconds: number): void {
    const minute = getRangeMinute(this.clock);
    const totals = this.possessionSeconds.get(minute) ?? { home: 0, away: 0 };
    totals[this.side] += seconds;
    this.possessionSeconds.set(minute, totals);
    this.clock.seconds += seconds / this.setup.tempo;
  }

  /** Gives the ball to `carrier` of `side`, at `point` in that team's coordinates. */
  setPossession(side: Side, point: Point, carrier = this.lineups[side].drawNearestPlayer(point)): void {
    this.side = side;
    this.ball = point;
    this.carrier = carrier;
  }

  /** Gives the ball to the defending team, at `point` in the attacking team's coordinates. */
  losePossession(point: Point, carrier?: ActivePlayer): void {
    this.setPossession(getOtherSide(this.side), rotatePoint(point), carrier);
  }

  /** Stops play until the team in possession takes `setPiece`. */
  awardRestart(setPiece: SetPiece | undefined, delaySeconds: number): void {
    this.restart = setPiece;
    this.clock.seconds += (delaySeconds * this.random.drawUniform(0.6, 1.4)) / this.setup.tempo;
  }

  /** Returns the first incident of one of `types` whose minute has come. */
  findDueIncident(types: readonly IncidentType[]): Incident | undefined {
    return this.pendingIncidents.find(
      (incident) =>
        types.includes(incident.type) &&
        getIncidentPeriod(incident) === this.clock.period &&
        incident.minute * 60 <= this.clock.seconds,
    );
  }

  hasPendingIncident(): boolean {
    return this.pendingIncidents.some((incident) => getIncidentPeriod(incident) === this.clock.period);
  }

  completeIncident(incident: Incident): void {
    this.pendingIncidents = this.pendingIncidents.filter((candidate) => candidate !== incident);
  }

  recordEvent(lineup: Lineup, playerId: string, point: Point, { end, ...fields }: EventFields): void {
    const seq = this.events.length + 1;
    this.events.push({
      id: `e${seq}`,
      matchId: this.setup.matchId,
      seq,
      period: this.clock.period,
      minute: Math.floor(this.clock.seconds / 60),
      second: Math.floor(this.clock.seconds % 60),
      teamId: lineup.teamId,
      playerId,
      x: roundCoordinate(point.x),
      y: roundCoordinate(point.y),
      ...(end && { endX: roundCoordinate(end.x), endY: roundCoordinate(end.y) }),
      ...fields,
    });
  }

  /** Records an action of the ball carrier, which takes the pending set piece. */
  recordAction(fields: EventFields): void {
    this.recordEvent(this.attackers, this.carrier.id, this.ball, {
      ...(this.restart && { setPiece: this.restart }),
      ...fields,
    });
    this.restart = undefined;
  }

  getPossessionSamples(): PossessionSample[] {
    return [...this.possessionSeconds].map(([minute, { home, away }]) => ({
      matchId: this.setup.matchId,
      minute,
      homeShare: Math.round((home / (home + away)) * 1000) / 1000,
    }));
  }
}
