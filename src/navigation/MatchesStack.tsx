import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CompetitionsScreen } from '@/screens/competitions/CompetitionsScreen';
import { FixturesScreen } from '@/screens/fixtures/FixturesScreen';

import type { MatchesStackParamList } from './types';

const Stack = createNativeStackNavigator<MatchesStackParamList>();

export function MatchesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Competitions" component={CompetitionsScreen} />
      <Stack.Screen name="Fixtures" component={FixturesScreen} />
    </Stack.Navigator>
  );
}
