import { focusManager, onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { configureClient } from '@/api/connection';
import type { Match, MatchEvent, MatchUpdate, Player, PossessionSample } from '@/api/generated';
import { client } from '@/api/generated/client.gen';

import { FakeSocket } from './fakeSocket';

export interface FakeMatch {
  match: Match;
  events?: MatchEvent[];
  players?: Player[];
  possession?: PossessionSample[];
}

export interface FakeRequest {
  path: string;
  query: Record<string, string>;
  body: unknown;
}

type Fault = 'unreachable' | 'timeout' | { status: number; body?: string; headers?: Record<string, string> };

/** Answers the app's requests and sockets from memory. Creating one also puts the app online and in focus. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  /** Response bodies by path, for routes that the matches do not answer. */
  readonly responses = new Map<string, unknown>();
  /** Only `unreachable` applies to `/health`. */
  fault: Fault | undefined;
  /** How long a response travels after it was built. */
  latencyMs = 0;
  private readonly matches = new Map<string, FakeMatch>();

  constructor(matches: FakeMatch[] = []) {
    matches.forEach((fakeMatch) => this.setMatch(fakeMatch));
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    configureClient('http://server.test');
    client.setConfig({ adapter: (config) => this.respond(config) });
    const { sockets } = this;
    Object.assign(globalThis, {
      WebSocket: class extends FakeSocket {
        constructor(url: string) {
          super(url);
          sockets.push(this);
        }
      },
    });
  }

  get openSockets(): FakeSocket[] {
    return this.sockets.filter((socket) => socket.isOpen);
  }

  /** Adds or replaces a match. Its `lastEventSeq` follows its events. */
  setMatch({ match, events = [], ...details }: FakeMatch): void {
    const lastEventSeq = Math.max(0, ...events.map((event) => event.seq));
    this.matches.set(match.id, { ...details, events, match: { ...match, lastEventSeq } });
  }

  /** Sends every open socket the current state of its match, which is a heartbeat if nothing changed. */
  broadcast(): void {
    for (const socket of this.openSockets) {
      const matchId = socket.url.pathname.split('/')[2] ?? '';
      socket.deliver(this.buildUpdate(matchId, Number(socket.url.searchParams.get('afterSeq'))));
    }
  }

  listRequests(pathSuffix: string): FakeRequest[] {
    return this.requests.filter((request) => request.path.endsWith(pathSuffix));
  }

  private buildUpdate(matchId: string, afterSeq: number): MatchUpdate | undefined {
    const { match, events = [], possession = [] } = this.matches.get(matchId) ?? {};
    return match && { match, possession, events: events.filter((event) => event.seq > afterSeq) };
  }

  private buildBody({ pathname, searchParams }: URL): unknown {
    if (this.responses.has(pathname)) return this.responses.get(pathname);
    const matches = [...this.matches.values()].map(({ match }) => match);
    const [, collection, matchId = '', resource] = pathname.split('/');
    if (collection === 'health') return { status: 'ok' };
    if (collection === 'feedback') return '';
    if (collection !== 'matches') return undefined;
    if (matchId === '') return matches.filter(({ id }) => searchParams.getAll('id').includes(id));
    if (matchId === 'live') return matches.filter(({ status }) => ['live', 'halftime'].includes(status));
    if (resource === 'events') return this.buildUpdate(matchId, Number(searchParams.get('afterSeq')));
    const { match, players = [] } = this.matches.get(matchId) ?? {};
    return match && !resource ? { match, players } : undefined;
  }

  private async respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(config.url ?? '');
    const query = Object.fromEntries(url.searchParams);
    this.requests.push({ path: url.pathname, query, body: config.data && JSON.parse(config.data) });

    const fault = url.pathname === '/health' && this.fault !== 'unreachable' ? undefined : this.fault;
    if (fault === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }

    const data = fault?.body ?? JSON.stringify(this.buildBody(url));
    const status = fault?.status ?? (data === undefined ? 404 : 200);
    const response = { status, statusText: '', data, headers: fault?.headers ?? {}, config };
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    return response;
  }
}
