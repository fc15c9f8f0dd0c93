/** Runs the feed stand-in on loopback. It reads FEED_PORT, FEED_API_KEY and FEED_MATCH_DIRECTORY. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createFeedApp } from './createFeedApp';
import { FeedStore } from './FeedStore';
import type { MatchFile } from './records';
import { Season } from './Season';
import { ServedMatch } from './ServedMatch';

const TICK_INTERVAL_MS = 250;

const settings = z
  .object({
    FEED_PORT: z.coerce.number(),
    FEED_API_KEY: z.string(),
    FEED_MATCH_DIRECTORY: z.string().optional(),
  })
  .parse(process.env);

function readMatchFiles(directory: string): MatchFile[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .map((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as MatchFile);
}

const store = new FeedStore();

// The season is generated after the port opens, so that a server that starts sooner waits instead of failing.
createFeedApp(store, settings.FEED_API_KEY).listen(settings.FEED_PORT, '127.0.0.1', (error) => {
  if (error) throw error;
  const season = new Season(store, new Date());
  setInterval(() => season.advanceTo(new Date()), TICK_INTERVAL_MS);

  const files = settings.FEED_MATCH_DIRECTORY ? readMatchFiles(settings.FEED_MATCH_DIRECTORY) : [];
  for (const file of files) store.addMatch(ServedMatch.fromFile(file));
  console.log(`Serving ${store.listFiles().length} matches on port ${settings.FEED_PORT}.`);
});
