import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CompetitionsScreen } from '@/screens/competitions/CompetitionsScreen';

import type { MatchesStackParamList } from './types';

const Stack = createNativeStackNavigator<MatchesStackParamList>();

export function MatchesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Competitions" component={CompetitionsScreen} />
    </Stack.Navigator>
  );
}
