import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Screen } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import type { HubTabParamList } from '@/navigation/types';

import { BuildUpsTab } from '../buildUps/BuildUpsTab';
import { ChalkboardTab } from '../chalkboard/ChalkboardTab';
import { CompareTab, type ComparisonDraft } from '../compare/CompareTab';
import { PlayersTab } from '../players/PlayersTab';
import { HubHeader } from './header/HubHeader';
import { HubMatchContext, ScoreboardLayoutContext } from './HubContext';
import { HubTabLayout } from './HubTabLayout';
import { TimelineTab } from './timeline/TimelineTab';

/** Stands in for the score header's height until it is measured. */
const ESTIMATED_SCOREBOARD_HEIGHT = 120;

const Tabs = createBottomTabNavigator<HubTabParamList>();

interface MatchHubProps {
  /** Undefined while a raised TV delay reloads the match. The selected tab and its params outlast that. */
  data: MatchData | undefined;
  hasChalkboard: boolean;
  /** When `data` was last confirmed by the server, in epoch milliseconds. */
  updatedAt: number;
  /** Shown in place of the tabs without `data`. */
  fallback: ReactElement;
}

export function MatchHub({ data, hasChalkboard, updatedAt, fallback }: MatchHubProps): ReactElement {
  const [comparisonDraft, setComparisonDraft] = useState<ComparisonDraft>();
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <HubHeader {...props} updatedAt={updatedAt} />}
      layout={({ children }) => (data ? <HubLayout data={data}>{children}</HubLayout> : fallback)}
      screenLayout={({ route, children }) => <HubTabLayout name={route.name}>{children}</HubTabLayout>}
    >
      <Tabs.Screen name="Timeline" component={TimelineTab} />
      {hasChalkboard && <Tabs.Screen name="Chalkboard" component={ChalkboardTab} />}
      <Tabs.Screen name="Compare">
        {(props) => <CompareTab {...props} draft={comparisonDraft} onDraftChange={setComparisonDraft} />}
      </Tabs.Screen>
      <Tabs.Screen name="Players" component={PlayersTab} />
      <Tabs.Screen name="BuildUps" component={BuildUpsTab} />
    </Tabs.Navigator>
  );
}

function HubLayout({ data, children }: { data: MatchData; children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(ESTIMATED_SCOREBOARD_HEIGHT);
  const scrollOffset = useSharedValue(0);
  const scoreboardLayout = useMemo(() => ({ height, setHeight, scrollOffset }), [height, scrollOffset]);
  return (
    <HubMatchContext value={data}>
      <ScoreboardLayoutContext value={scoreboardLayout}>
        <Screen>{children}</Screen>
      </ScoreboardLayoutContext>
    </HubMatchContext>
  );
}
