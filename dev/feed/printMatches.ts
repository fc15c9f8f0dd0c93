/** Prints generated match files, one per line: `tsx dev/feed/printMatches.ts --count 20 --seed 7 --tempo 1.4`. */
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { ALBION_LEAGUE } from './catalogue';
import { generateMatch } from './generator/generateMatch';
import { getRoundPairs } from './roundRobin';

const MATCH_INTERVAL_MS = 6 * 60 * 60 * 1000;

async function printMatches(): Promise<void> {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '1' },
      seed: { type: 'string', default: '1' },
      tempo: { type: 'string', default: '1' },
    },
  });
  const { teams } = ALBION_LEAGUE;
  const pairs = teams.slice(1).flatMap((_team, roundIndex) => getRoundPairs(teams, roundIndex));

  for (let index = 0; index < Number(values.count); index++) {
    const file = generateMatch({
      id: `m${values.seed}-${index}`,
      tempo: Number(values.tempo),
      kickoffUtc: new Date(Date.now() - (index + 1) * MATCH_INTERVAL_MS).toISOString(),
      ...pairs[index % pairs.length],
    });
    if (!process.stdout.write(`${JSON.stringify(file)}\n`)) await once(process.stdout, 'drain');
  }
}

void printMatches();
