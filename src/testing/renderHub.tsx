import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Text } from 'react-native';

import type { RootStackParamList } from '@/navigation/types';
import { MatchScreen } from '@/screens/match/MatchScreen';
import type { Tier } from '@/services/billing';

import { buildMatch, MATCH_ID } from './builders';
import { FakeServer, type FakeMatch } from './fakeServer';
import { renderWithProviders } from './render';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Stands in for the screens above the hub, and shows which was opened. */
function RouteProbe({ route }: { route: { name: string; params?: object } }) {
  return <Text>{`${route.name} ${JSON.stringify(route.params)}`}</Text>;
}

/** Opens the match `MATCH_ID` on a server that has `fakeMatch`, and returns that server. */
export function renderHub(fakeMatch: Partial<FakeMatch> = {}, tier: Tier = 'free') {
  const server = new FakeServer([{ match: buildMatch(), ...fakeMatch }]);
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Match" component={MatchScreen} initialParams={{ matchId: MATCH_ID }} />
      <Stack.Screen name="Subscribe" component={RouteProbe} />
      <Stack.Screen name="PlayerDetail" component={RouteProbe} />
      <Stack.Screen name="SecondScreen" component={RouteProbe} />
      <Stack.Screen name="Share" component={RouteProbe} />
    </Stack.Navigator>,
    { tier },
  );
  return server;
}
