import type { NextFunction, Request, Response } from 'express';

import type { Fault, RequestCounts } from './types';

/** The scope that covers every request. Any other scope is a match id. */
export const WHOLE_FEED = '*';

function applyFault(fault: Fault, response: Response, next: NextFunction): void {
  if (fault.mode === 'slow') {
    setTimeout(next, fault.delayMs);
  } else if (fault.mode === 'down') {
    response.destroy();
  } else if (fault.mode === 'invalid-json') {
    response.type('json').send('{"match": {"id": ');
  } else {
    if (fault.retryAfterSeconds !== undefined) response.set('Retry-After', String(fault.retryAfterSeconds));
    response.sendStatus(fault.status);
  }
}

/** Counts the feed's requests, and makes them fail on demand. */
export class FaultInjector {
  readonly faults = new Map<string, Fault>();
  private readonly requestCounts = new Map<string, RequestCounts>();

  getRequestCounts(scope: string): RequestCounts {
    return this.requestCounts.get(scope) ?? { total: 0, faulted: 0 };
  }

  handleRequest(request: Request, response: Response, next: NextFunction): void {
    const matchId = /^\/matches\/([^/]+)/.exec(request.path)?.[1];
    const scopes = matchId ? [matchId, WHOLE_FEED] : [WHOLE_FEED];
    const fault = scopes.map((scope) => this.faults.get(scope)).find(Boolean);
    for (const scope of scopes) {
      const { total, faulted } = this.getRequestCounts(scope);
      this.requestCounts.set(scope, { total: total + 1, faulted: faulted + (fault ? 1 : 0) });
    }
    if (fault) applyFault(fault, response, next);
    else next();
  }
}
