import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Screen } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import type { HubTabParamList } from '@/navigation/types';
import { hasFullCoverage } from '@/utils/matchStatus';

import { BuildUpsTab } from '../buildUps/BuildUpsTab';
import { ChalkboardTab } from '../chalkboard/ChalkboardTab';
import { CompareTab } from '../compare/CompareTab';
import { PlayersTab } from '../players/PlayersTab';
import { HubHeader } from './header/HubHeader';
import { HubMatchContext, ScoreboardLayoutContext } from './HubContext';
import { HubTabLayout } from './HubTabLayout';
import { TimelineTab } from './timeline/TimelineTab';

/** Stands in for the score header's height until it is measured. */
const ESTIMATED_SCOREBOARD_HEIGHT = 120;

const Tabs = createBottomTabNavigator<HubTabParamList>();

interface MatchHubProps {
  data: MatchData;
  /** When `data` was last confirmed by the server, in epoch milliseconds. */
  updatedAt: number;
}

export function MatchHub({ data, updatedAt }: MatchHubProps): ReactElement {
  const [height, setHeight] = useState(ESTIMATED_SCOREBOARD_HEIGHT);
  const scrollOffset = useSharedValue(0);
  const scoreboardLayout = useMemo(() => ({ height, setHeight, scrollOffset }), [height, scrollOffset]);
  return (
    <HubMatchContext value={data}>
      <ScoreboardLayoutContext value={scoreboardLayout}>
        <Screen>
          <Tabs.Navigator
            backBehavior="none"
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
            tabBar={(props) => <HubHeader {...props} updatedAt={updatedAt} />}
            screenLayout={({ route, children }) => <HubTabLayout name={route.name}>{children}</HubTabLayout>}
          >
            <Tabs.Screen name="Timeline" component={TimelineTab} />

            {hasFullCoverage(data.match) && <Tabs.Screen name="Chalkboard" component={ChalkboardTab} />}

            <Tabs.Screen name="Compare" component={CompareTab} />

            <Tabs.Screen name="Players" component={PlayersTab} />

            <Tabs.Screen name="BuildUps" component={BuildUpsTab} />
          </Tabs.Navigator>
        </Screen>
      </ScoreboardLayoutContext>
    </HubMatchContext>
  );
}
