import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaidFeature } from '@/services/access';
import type { EventFilter, MinuteRange } from '@/stats';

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

export type HubTabParamList = {
  Timeline: undefined;
  Chalkboard: { filter?: EventFilter } | undefined;
  /** `playerId` is the player to compare with another. */
  Compare: { playerId: string } | undefined;
  Players: undefined;
  /** `goalId` is the id of the goal event whose build-up plays. */
  BuildUps: { goalId?: string } | undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  /** Pre-Match before kick-off, and the Match Hub after it. */
  Match: { matchId: string } & Partial<NavigatorScreenParams<HubTabParamList>>;
  PlayerDetail: { matchId: string; playerId: string };
  PitchZoom: { matchId: string; filter: EventFilter; range: MinuteRange; selectedEventId?: string };
  SavedComparison: { comparisonId: string };
  SecondScreen: { matchId: string };
  Share: { subject: ShareSubject };
  Subscribe: { feature: PaidFeature } | undefined;
  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type HubTabProps<Name extends keyof HubTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<HubTabParamList, Name>,
  RootScreenProps<'Match'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
