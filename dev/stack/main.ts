/** `npm run dev`: migrates, then runs the stand-ins, the server and the app until Ctrl-C. */
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';
import { z } from 'zod';

import { TEST_OPERATOR } from '../operator';
import { getPorts } from '../ports';
import { getDataDirectory } from './paths';
import { prepareData } from './prepareData';
import { findMissingPrerequisite } from './prerequisites';
import { getStackProcesses, PREVIEW_KINDS, type StackOptions } from './processes';

/** Puts Metro on 8081, where a development build looks for it. */
const DEFAULT_BASE_PORT = 8080;
const KILL_TIMEOUT_MS = 5000;

function readOptions(): StackOptions {
  const { values } = parseArgs({
    options: {
      localhost: { type: 'boolean', default: false },
      preview: { type: 'string', default: 'metro' },
    },
  });
  const basePort = z.coerce.number().int().default(DEFAULT_BASE_PORT).parse(process.env.BASE_PORT);
  return {
    ports: getPorts(basePort),
    dataDirectory: getDataDirectory(basePort),
    isLocalhostOnly: values.localhost,
    preview: z.enum(PREVIEW_KINDS).parse(values.preview),
  };
}

function printAddresses({ ports, isLocalhostOnly }: StackOptions): void {
  const lines = [
    'Chalkline is starting. Ctrl-C stops everything.',
    `  Browser preview  http://localhost:${ports.app}`,
    ...(isLocalhostOnly ? [] : ['  Phone            open the development build on the same network']),
    `  API docs         http://localhost:${ports.server}/docs`,
    `  Operator login   ${TEST_OPERATOR.email} / ${TEST_OPERATOR.password}`,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function runStack(): Promise<number> {
  const options = readOptions();
  const missingPrerequisite = await findMissingPrerequisite(options.ports);
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    return 1;
  }

  prepareData(options);
  printAddresses(options);
  const { result } = concurrently(getStackProcesses(options), {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    successCondition: 'first',
    prefixColors: ['auto'],
  });
  return result.then(
    () => 0,
    () => 1,
  );
}

void runStack().then(process.exit);
