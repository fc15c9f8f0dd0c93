import { getPlayerId } from '../generator/squads';
import type { FeedEvent, FeedPlayer, FeedTeam, MatchFile, Side } from '../records';
import { WHOLE_FEED } from './FaultInjector';
import type { EventSpec, Fault, MatchChanges, MatchSpec, PlayTarget, RequestCounts } from './types';

async function sendRequest<Result = void>(method: string, url: string, body?: unknown): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

/** The requests for one match, or all of the feed's. */
class RequestScope {
  constructor(
    protected readonly controlUrl: string,
    private readonly scope: string,
  ) {}

  setFault(fault: Fault): Promise<void> {
    return sendRequest('PUT', `${this.controlUrl}/faults/${this.scope}`, fault);
  }

  clearFault(): Promise<void> {
    return sendRequest('DELETE', `${this.controlUrl}/faults/${this.scope}`);
  }

  getRequestCounts(): Promise<RequestCounts> {
    return sendRequest('GET', `${this.controlUrl}/request-counts/${this.scope}`);
  }
}

export class MatchControl extends RequestScope {
  readonly id: string;
  readonly competitionId: string;
  readonly homeTeam: FeedTeam;
  readonly awayTeam: FeedTeam;
  private readonly players: FeedPlayer[];
  private readonly url: string;

  constructor(controlUrl: string, { match, teams, players }: MatchFile) {
    super(controlUrl, match.id);
    this.id = match.id;
    this.competitionId = match.competitionId;
    [this.homeTeam, this.awayTeam] = teams;
    this.players = players;
    this.url = `${controlUrl}/matches/${match.id}`;
  }

  getPlayer(side: Side, shirtNumber: number): FeedPlayer {
    const playerId = getPlayerId(side === 'home' ? this.homeTeam.id : this.awayTeam.id, shirtNumber);
    const player = this.players.find(({ id }) => id === playerId);
    if (!player) throw new Error(`The ${side} team has no player with shirtNumber ${shirtNumber}.`);
    return player;
  }

  /** Returns the match as the feed holds it now, with its whole delivery log. */
  getFile(): Promise<MatchFile> {
    return sendRequest('GET', this.url);
  }

  /** Returns the latest version of each event that is not retracted, in order of first delivery. */
  async getCurrentEvents(): Promise<FeedEvent[]> {
    const { events } = await this.getFile();
    return [...new Map(events.map((event) => [event.id, event])).values()].filter(
      (event) => !event.isDeleted,
    );
  }

  deliverEvent(event: EventSpec): Promise<FeedEvent> {
    return sendRequest('POST', `${this.url}/events`, event);
  }

  deliverGoal(event: EventSpec = {}): Promise<FeedEvent> {
    return this.deliverEvent({ ...event, type: 'goal' });
  }

  correctEvent(eventId: string, changes: Partial<FeedEvent>): Promise<FeedEvent> {
    return sendRequest('PATCH', `${this.url}/events/${eventId}`, changes);
  }

  retractEvent(eventId: string): Promise<FeedEvent> {
    return this.correctEvent(eventId, { isDeleted: true });
  }

  /** Moves the clock to `until`, and delivers the generated events up to there. */
  playUntil(until: PlayTarget): Promise<void> {
    return sendRequest('POST', `${this.url}/play`, { until });
  }

  update(changes: MatchChanges): Promise<void> {
    return sendRequest('PATCH', this.url, changes);
  }
}

/** The client of the stand-in's control API. */
export class FeedControl extends RequestScope {
  constructor(feedUrl: string) {
    super(`${feedUrl}/control`, WHOLE_FEED);
  }

  async createMatch(spec: MatchSpec = {}): Promise<MatchControl> {
    return new MatchControl(this.controlUrl, await sendRequest('POST', `${this.controlUrl}/matches`, spec));
  }

  async getMatch(matchId: string): Promise<MatchControl> {
    return new MatchControl(
      this.controlUrl,
      await sendRequest('GET', `${this.controlUrl}/matches/${matchId}`),
    );
  }
}
