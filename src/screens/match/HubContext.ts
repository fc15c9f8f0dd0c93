import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { MatchData } from '@/hooks/useMatch';

export const HubMatchContext = createContext<MatchData | null>(null);

/** The loaded match of the hub around the calling tab. */
export function useHubMatch(): MatchData {
  const data = use(HubMatchContext);
  if (!data) throw new Error('useHubMatch must be called inside MatchHub.');
  return data;
}

/** Links the full score header to the Timeline tab, which it overlaps and scrolls away with. */
export interface ScoreboardLayout {
  height: number;
  setHeight: (height: number) => void;
  scrollOffset: SharedValue<number>;
}

export const ScoreboardLayoutContext = createContext<ScoreboardLayout | null>(null);

export function useScoreboardLayout(): ScoreboardLayout {
  const layout = use(ScoreboardLayoutContext);
  if (!layout) throw new Error('useScoreboardLayout must be called inside MatchHub.');
  return layout;
}
