import { execSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';

import { getSetupProcesses, type StackOptions } from './processes';

/** Starts from an empty database, because the stand-in dates its matches from its own start. */
export function prepareData(options: StackOptions): void {
  rmSync(options.dataDirectory, { recursive: true, force: true });
  mkdirSync(options.dataDirectory, { recursive: true });
  for (const { command, cwd, env, input } of getSetupProcesses(options)) {
    execSync(command, { cwd, env: { ...process.env, ...env }, input, stdio: ['pipe', 'inherit', 'inherit'] });
  }
}
