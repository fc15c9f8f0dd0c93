import express, { type ErrorRequestHandler, type Express } from 'express';

import { createContractRoutes } from './contractRoutes';
import { createControlRoutes } from './control/controlRoutes';
import { FaultInjector } from './control/FaultInjector';
import { NotFoundError, type FeedStore } from './FeedStore';

const handleNotFound: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof NotFoundError) response.status(404).json({ message: error.message });
  else next(error);
};

export function createFeedApp(store: FeedStore, apiKey: string): Express {
  const injector = new FaultInjector();
  return express()
    .set('etag', false)
    .use('/control', createControlRoutes(store, injector))
    .use((request, response, next) => injector.handleRequest(request, response, next))
    .use(createContractRoutes(store, apiKey))
    .use(handleNotFound);
}
