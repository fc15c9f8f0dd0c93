/** Exports the dev entry point for the browser and serves it: `servePreview.ts PORT exported|minified`. */
import { execSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

const [port, kind] = process.argv.slice(2);
const outputDirectory = path.join(DATA_DIRECTORY, `preview-${port}`);
// A development bundle keeps React's warnings, which fail a test.
const modeFlag = kind === 'minified' ? '' : '--dev';

execSync(`expo export dev --platform web --output-dir "${outputDirectory}" ${modeFlag}`, {
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
});

express()
  .use(express.static(outputDirectory, { dotfiles: 'allow' }))
  .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
  .listen(Number(port), '127.0.0.1');
