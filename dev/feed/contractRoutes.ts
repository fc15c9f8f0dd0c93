import { Router } from 'express';

import { NotFoundError, type FeedStore } from './FeedStore';

const EVENT_PAGE_SIZE = 1000;

/** The API that the server's feed adapter reads. */
export function createContractRoutes(store: FeedStore, apiKey: string): Router {
  const router = Router();

  router.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${apiKey}`) next();
    else response.status(401).json({ message: 'The Authorization header does not hold the API key.' });
  });

  router.get('/competitions', (_request, response) => {
    response.json(store.listCompetitions());
  });

  router.get('/competitions/:competitionId/matches', ({ params: { competitionId } }, response) => {
    const files = store.listFiles().filter(({ competition }) => competition.id === competitionId);
    if (files.length === 0) throw new NotFoundError(`No competition has id "${competitionId}".`);
    const teamsById = new Map(files.flatMap(({ teams }) => teams).map((team) => [team.id, team]));
    response.json({ teams: [...teamsById.values()], matches: files.map(({ match }) => match) });
  });

  router.get('/matches/:matchId', (request, response) => {
    const { file, hasStarted } = store.getMatch(request.params.matchId);
    response.json({ match: file.match, players: hasStarted ? file.players : [] });
  });

  router.get('/matches/:matchId/events', (request, response) => {
    const afterSeq = Number(request.query.afterSeq ?? 0);
    const { events } = store.getMatch(request.params.matchId).file;
    response.json(events.filter(({ seq }) => seq > afterSeq).slice(0, EVENT_PAGE_SIZE));
  });

  router.get('/matches/:matchId/possession', (request, response) => {
    response.json(store.getMatch(request.params.matchId).file.possession);
  });

  return router;
}
