import { json, Router } from 'express';

import { NotFoundError, type FeedStore } from '../FeedStore';
import { getRegulationPeriod } from '../periods';
import type { FeedEvent } from '../records';
import type { FaultInjector } from './FaultInjector';
import { buildSpecEvent, buildSpecMatch, playToTarget } from './specs';
import type { EventSpec, Fault, MatchChanges, MatchSpec, PlayTarget } from './types';

/** The API that tests and developers steer the stand-in with. FeedControl.ts is its client. */
export function createControlRoutes(store: FeedStore, injector: FaultInjector): Router {
  const router = Router();
  router.use(json({ limit: '10mb' }));

  router.post('/matches', (request, response) => {
    const match = buildSpecMatch(request.body as MatchSpec);
    store.addMatch(match);
    response.status(201).json(match.file);
  });

  router.get('/matches/:matchId', (request, response) => {
    response.json(store.getMatch(request.params.matchId).file);
  });

  router.patch('/matches/:matchId', ({ params: { matchId }, body }, response) => {
    const { status, minute, period, kickoffUtc } = body as MatchChanges;
    const match = store.getMatch(matchId);
    store.stopClock(matchId);
    if (status) match.setStatus(status);
    if (kickoffUtc) match.file.match.kickoffUtc = kickoffUtc;
    if (minute !== undefined) {
      match.file.match.minute = minute;
      match.period = period ?? getRegulationPeriod(minute);
    }
    response.sendStatus(204);
  });

  router.post('/matches/:matchId/play', ({ params: { matchId }, body }, response) => {
    store.stopClock(matchId);
    playToTarget(store.getMatch(matchId), (body as { until: PlayTarget }).until);
    response.sendStatus(204);
  });

  router.post('/matches/:matchId/events', (request, response) => {
    const match = store.getMatch(request.params.matchId);
    response.status(201).json(match.deliverEvent(buildSpecEvent(match, request.body as EventSpec)));
  });

  router.patch('/matches/:matchId/events/:eventId', ({ params: { matchId, eventId }, body }, response) => {
    const match = store.getMatch(matchId);
    const event = match.findEvent(eventId);
    if (!event) throw new NotFoundError(`Match "${matchId}" has no event with id "${eventId}".`);
    response.json(match.deliverEvent({ ...event, ...(body as Partial<FeedEvent>) }));
  });

  router.put('/faults/:scope', (request, response) => {
    injector.faults.set(request.params.scope, request.body as Fault);
    response.sendStatus(204);
  });

  router.delete('/faults/:scope', (request, response) => {
    injector.faults.delete(request.params.scope);
    response.sendStatus(204);
  });

  router.get('/request-counts/:scope', (request, response) => {
    response.json(injector.getRequestCounts(request.params.scope));
  });

  return router;
}
