import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { TEST_OPERATOR } from '../operator';
import type { Ports } from '../ports';
import { getMailboxPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export const PREVIEW_KINDS = ['metro', 'exported', 'minified'] as const;

export interface StackOptions {
  ports: Ports;
  dataDirectory: string;
  /** Keeps the server and Metro off the local network. The stand-ins are always on loopback. */
  isLocalhostOnly: boolean;
  preview: (typeof PREVIEW_KINDS)[number];
}

export interface StackProcess {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
  /** Hands the terminal to the process. */
  raw?: boolean;
  /** The standard input of a set-up command. */
  input?: string;
}

export const FEED_API_KEY = 'development-feed-key';
const SECRET_KEY = randomBytes(32).toString('hex');
const SOCKET_FLAGS = '--ws-per-message-deflate false --ws-max-size 1024';

function getServerEnvironment({ ports, dataDirectory }: StackOptions): Record<string, string> {
  return {
    DATABASE_URL: `sqlite:///${path.join(dataDirectory, 'chalkline.db')}`,
    FEED_URL: `http://127.0.0.1:${ports.feed}`,
    FEED_API_KEY,
    // Tests create matches in the feed and wait for the server to list them.
    FEED_FIXTURES_INTERVAL_SECONDS: '1',
    FEED_POSSESSION_INTERVAL_SECONDS: '2',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'chalkline@example.com',
    FEEDBACK_RECIPIENT: 'feedback@example.com',
    SECRET_KEY,
    // Every test comes from one address.
    FEEDBACK_RATE_LIMIT: '100/minute',
    LOGIN_RATE_LIMIT: '100/minute',
  };
}

function createPythonProcess(name: string, command: string, options: StackOptions): StackProcess {
  return {
    name,
    command: `poetry run ${command}`,
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(options),
  };
}

/** The commands that run to completion, in order, before the stack starts. */
export function getSetupProcesses(options: StackOptions): StackProcess[] {
  const createOperator = `python -m chalkline.accounts create ${TEST_OPERATOR.email}`;
  return [
    createPythonProcess('migrate', 'alembic upgrade head', options),
    { ...createPythonProcess('operator', createOperator, options), input: TEST_OPERATOR.password },
  ];
}

function getFeedProcess({ ports }: StackOptions): StackProcess {
  return {
    name: 'feed',
    command: 'node --import tsx dev/feed/main.ts',
    cwd: ROOT_DIRECTORY,
    env: { FEED_PORT: String(ports.feed), FEED_API_KEY },
  };
}

export function getServerProcess(options: StackOptions): StackProcess {
  const host = options.isLocalhostOnly ? '127.0.0.1' : '0.0.0.0';
  const flags = `--host ${host} --port ${options.ports.server} --no-access-log ${SOCKET_FLAGS}`;
  return createPythonProcess('server', `uvicorn chalkline.main:app ${flags}`, options);
}

function getWorkerProcess(options: StackOptions): StackProcess {
  const command = 'celery --quiet --app chalkline.worker worker --pool solo';
  return createPythonProcess('worker', command, options);
}

function getMailProcess(options: StackOptions): StackProcess {
  const flags = `--port ${options.ports.smtp} --output "${getMailboxPath(options.dataDirectory)}"`;
  return createPythonProcess('mail', `python ../dev/mail/smtp_sink.py ${flags}`, options);
}

function getAppProcess({ ports, preview, isLocalhostOnly }: StackOptions): StackProcess {
  const command =
    preview === 'metro'
      ? `expo start dev --dev-client --port ${ports.app} ${isLocalhostOnly ? '--localhost' : '--lan'}`
      : `node --import tsx dev/stack/servePreview.ts ${ports.app} ${preview}`;
  return { name: 'app', command, cwd: ROOT_DIRECTORY, env: {}, raw: true };
}

/** The commands that run side by side until one of them exits. */
export function getStackProcesses(options: StackOptions): StackProcess[] {
  return [
    getFeedProcess(options),
    getServerProcess(options),
    getWorkerProcess(options),
    getMailProcess(options),
    getAppProcess(options),
  ];
}
