import type { MatchData } from '@/hooks/useMatch';
import type { ShareSubject } from '@/navigation/shareSubject';

import { buildBuildUpScene } from './buildUpScene';
import { buildChalkboardScene, buildComparisonScene, buildHalvesScene } from './chalkboardScenes';
import { buildPlayerScene } from './playerScene';
import { buildInfluenceScene, buildPassNetworkScene } from './teamScenes';
import type { Scene } from './types';

/** The matches that `subject` draws on. Only a comparison has two different ones. */
export function getMatchIds(subject: ShareSubject): [string, string] {
  return subject.kind === 'comparison'
    ? [subject.left.matchId, subject.right.matchId]
    : [subject.matchId, subject.matchId];
}

/** Returns null when `subject` has nothing to draw. The matches are in the order of `getMatchIds`. */
export function buildScene(subject: ShareSubject, [data, secondData]: [MatchData, MatchData]): Scene | null {
  switch (subject.kind) {
    case 'chalkboard':
      return buildChalkboardScene(subject, data);
    case 'halves':
      return buildHalvesScene(subject, data);
    case 'comparison':
      return buildComparisonScene(subject, data, secondData);
    case 'player':
      return buildPlayerScene(subject, data);
    case 'buildUp':
      return buildBuildUpScene(subject, data);
    case 'influence':
      return buildInfluenceScene(subject, data);
    case 'passNetwork':
      return buildPassNetworkScene(subject, data);
  }
}
