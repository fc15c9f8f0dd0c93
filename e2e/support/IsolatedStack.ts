import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';

import { expect } from '@playwright/test';

import { createFeedApp } from '../../dev/feed/createFeedApp';
import { FeedStore } from '../../dev/feed/FeedStore';
import { getPorts } from '../../dev/ports';
import { getDataDirectory } from '../../dev/stack/paths';
import { prepareData } from '../../dev/stack/prepareData';
import { FEED_API_KEY, getServerProcess, type StackOptions } from '../../dev/stack/processes';
import { BASE_PORT, getStackUrls } from './stack';

/** The first port after the shared stack's. */
const ISOLATED_BASE_PORT = Math.max(...Object.values(getPorts(BASE_PORT))) + 1;
const START_TIMEOUT_MS = 120_000;

function forwardPort(port: number, targetPort: number): Server {
  return createServer((client) => {
    const target = connect(targetPort, 'localhost');
    client.pipe(target).pipe(client);
    client.on('error', () => target.destroy());
    target.on('error', () => client.destroy());
  }).listen(port, '127.0.0.1');
}

/** An empty feed and a server of their own, which a test can break or kill. The app's bundle is shared. */
export class IsolatedStack {
  readonly urls = getStackUrls(ISOLATED_BASE_PORT);
  private readonly options: StackOptions = {
    ports: getPorts(ISOLATED_BASE_PORT),
    dataDirectory: getDataDirectory(ISOLATED_BASE_PORT),
    isLocalhostOnly: true,
    preview: 'exported',
  };
  private listeners: Server[] = [];
  private server: ChildProcess | undefined;

  async start(): Promise<void> {
    const { ports } = this.options;
    prepareData(this.options);
    this.listeners = [
      createFeedApp(new FeedStore(), FEED_API_KEY).listen(ports.feed, '127.0.0.1'),
      forwardPort(ports.app, getPorts(BASE_PORT).app),
    ];
    await this.startServer();
  }

  async stop(): Promise<void> {
    await this.killServer();
    for (const listener of this.listeners) listener.close();
  }

  async startServer(): Promise<void> {
    const { command, cwd, env } = getServerProcess(this.options);
    // `exec` replaces the shell, so that a signal reaches the server itself.
    this.server = spawn(`exec ${command}`, {
      shell: true,
      cwd,
      env: { ...process.env, ...env },
      stdio: 'ignore',
    });
    await expect(() => fetch(`${this.urls.server}/health`)).toPass({
      timeout: START_TIMEOUT_MS,
      intervals: [200],
    });
  }

  /** Kills the server with SIGKILL, which leaves it no chance to finish a transaction. */
  async killServer(): Promise<void> {
    if (this.server?.kill('SIGKILL')) await once(this.server, 'exit');
  }
}
