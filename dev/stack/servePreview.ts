/** Exports the dev entry point for the browser and serves it: `servePreview.ts PORT exported|minified`. */
import { execSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';
import { WebSocketServer } from 'ws';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

const [port, kind] = process.argv.slice(2);
const outputDirectory = path.join(DATA_DIRECTORY, `preview-${port}`);
// A development bundle keeps React's warnings, which fail a test.
const modeFlag = kind === 'minified' ? '' : '--dev --no-minify';

execSync(`expo export --platform web --output-dir "${outputDirectory}" ${modeFlag}`, {
  cwd: path.join(ROOT_DIRECTORY, 'dev'),
  stdio: 'inherit',
});

const server = express()
  .use(express.static(outputDirectory, { dotfiles: 'allow' }))
  .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
  .listen(Number(port), '127.0.0.1');

// A development bundle connects to Metro's reload sockets, and logs an error when they refuse it.
new WebSocketServer({ server });
