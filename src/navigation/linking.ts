import type { LinkingOptions } from '@react-navigation/native';

import { parseEventFilter } from './eventFilterParam';
import type { HubTabParamList, RootStackParamList } from './types';

const matchPaths = {
  path: 'matches/:matchId',
  screens: {
    Timeline: '',
    Chalkboard: {
      path: 'chalkboard',
      parse: { filter: parseEventFilter },
      stringify: { filter: JSON.stringify },
    },
    Compare: 'compare',
    Players: 'players',
    BuildUps: 'build-ups',
  } satisfies Record<keyof HubTabParamList, unknown>,
};

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['chalkline://'],
  config: {
    // A screen opened by a link has the tabs beneath it, so that Back leads somewhere.
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Matches: {
            initialRouteName: 'Competitions' as never,
            screens: { Competitions: '', Fixtures: 'competitions/:competitionId' },
          },
          Saved: 'saved',
          Settings: 'settings',
        },
      },
      Match: matchPaths,
      PlayerDetail: 'matches/:matchId/players/:playerId',
      SecondScreen: 'matches/:matchId/second-screen',
      SavedComparison: 'comparisons/:comparisonId',
      Subscribe: 'subscribe',
      Feedback: 'feedback',
    },
  },
};
