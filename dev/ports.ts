export interface Ports {
  server: number;
  /** Metro, or the exported browser preview. */
  app: number;
  feed: number;
  smtp: number;
}

const APP_PORT_OFFSET = 1;

/** A development stack takes consecutive ports from `basePort`. */
export function getPorts(basePort: number): Ports {
  return { server: basePort, app: basePort + APP_PORT_OFFSET, feed: basePort + 2, smtp: basePort + 3 };
}

/** Lets one bundle find its server on any base port, with nothing compiled in. */
export function getServerPort(appPort: number): number {
  return appPort - APP_PORT_OFFSET;
}
