import { getPorts } from '../../dev/ports';

/** Differs from the default of `npm run dev`, so that tests leave a developer's stack alone unless asked. */
const DEFAULT_BASE_PORT = 8180;

export const BASE_PORT = Number(process.env.BASE_PORT ?? DEFAULT_BASE_PORT);

export interface StackUrls {
  app: string;
  server: string;
  feed: string;
}

export function getStackUrls(basePort: number = BASE_PORT): StackUrls {
  const ports = getPorts(basePort);
  return {
    app: `http://localhost:${ports.app}`,
    server: `http://127.0.0.1:${ports.server}`,
    feed: `http://127.0.0.1:${ports.feed}`,
  };
}
