import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import which from 'which';

import type { Ports } from '../ports';
import { SERVER_DIRECTORY } from './paths';

async function isPortFree(port: number): Promise<boolean> {
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch {
    return false;
  }
  await once(listener.close(), 'close');
  return true;
}

function hasServerPackages(): boolean {
  const script = 'import alembic, uvicorn';
  return spawnSync('poetry', ['run', 'python', '-c', script], { cwd: SERVER_DIRECTORY }).status === 0;
}

/** Returns a message that names the first missing prerequisite, or undefined when the stack can start. */
export async function findMissingPrerequisite(ports: Ports): Promise<string | undefined> {
  if (!which.sync('poetry', { nothrow: true })) {
    return 'Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install';
  }
  if (!hasServerPackages()) {
    return "The server's packages are not installed. Run: poetry -C server install";
  }
  const matchDirectory = process.env.FEED_MATCH_DIRECTORY;
  if (matchDirectory && !existsSync(matchDirectory)) {
    return `FEED_MATCH_DIRECTORY is "${matchDirectory}", which does not exist.`;
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      return `Port ${port} (${name}) is in use. Stop the process that holds it, or set BASE_PORT to another port.`;
    }
  }
  return undefined;
}
