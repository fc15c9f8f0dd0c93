/** `npm run stats`: prints one line of JSON for each match, from the app's API client and statistics. */
import { parseArgs } from 'node:util';

import { getMatchEvents } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { FULL_MATCH_RANGE } from '@/stats';

import { createMatchReport, parseRange } from './report';

const USAGE = 'Usage: npm run stats -- --api=URL [--range=START-END]... MATCH_ID...';
const REQUEST_TIMEOUT_MS = 60_000;

async function printReports(): Promise<void> {
  const { values, positionals: matchIds } = parseArgs({
    options: { api: { type: 'string' }, range: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  if (!values.api || matchIds.length === 0) throw new Error(USAGE);
  const ranges = values.range?.map(parseRange) ?? [FULL_MATCH_RANGE];

  client.setConfig({ baseURL: values.api, timeout: REQUEST_TIMEOUT_MS });
  for (const matchId of matchIds) {
    const response = await getMatchEvents({ path: { matchId }, query: { afterSeq: 0 } }).catch(
      (error: Error) => {
        throw new Error(`Cannot load matchId=${matchId} from ${values.api}: ${error.message}`);
      },
    );
    console.log(JSON.stringify(createMatchReport(response.data, ranges)));
  }
}

printReports().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
