import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaidFeature } from '@/services/access';

import type { ShareSubject } from './shareSubject';

export type MatchesStackParamList = {
  Competitions: undefined;
  Fixtures: { competitionId: string };
};

export type MainTabParamList = {
  Matches: NavigatorScreenParams<MatchesStackParamList> | undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;

  /** Pre-Match before kick-off, and the Match Hub after it. */
  Match: { matchId: string };

  PlayerDetail: { matchId: string; playerId: string };

  SecondScreen: { matchId: string };

  Share: { subject: ShareSubject };

  Subscribe: { feature: PaidFeature } | undefined;

  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
