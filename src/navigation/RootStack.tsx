import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PitchZoomScreen } from '@/screens/chalkboard/zoom/PitchZoomScreen';
import { SavedComparisonScreen } from '@/screens/compare/saved/SavedComparisonScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { MatchScreen } from '@/screens/match/MatchScreen';
import { PlayerDetailScreen } from '@/screens/players/detail/PlayerDetailScreen';
import { SecondScreen } from '@/screens/secondScreen/SecondScreen';
import { ShareScreen } from '@/screens/share/ShareScreen';
import { SubscribeScreen } from '@/screens/subscribe/SubscribeScreen';

import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Subscribe" component={SubscribeScreen} />
        <Stack.Screen name="PitchZoom" component={PitchZoomScreen} options={{ gestureEnabled: false }} />
      </Stack.Group>
      {/* A swipe back starts at the screen's edge only, since a sideways drag selects a period. */}
      <Stack.Screen name="Match" component={MatchScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
      <Stack.Screen
        name="SavedComparison"
        component={SavedComparisonScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="SecondScreen"
        component={SecondScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
    </Stack.Navigator>
  );
}
