import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { Match, MatchEvent, Player } from '@/api/generated';
import { periodStore } from '@/context/period';
import { HubMatchContext } from '@/screens/match/HubContext';
import type { Tier } from '@/services/billing';

import { buildMatchData } from './buildMatchData';
import { renderWithProviders } from './render';

const Stack = createNativeStackNavigator();
const DESTINATIONS = ['Match', 'Chalkboard', 'PlayerDetail', 'Share', 'Subscribe'];

interface MatchScreenOptions {
  match?: Match;
  players?: Player[];
  events?: MatchEvent[];
  params?: object;
  tier?: Tier;
}

/** Gives every pitch a phone's width, since Jest runs no layout. */
export function layOutPitches(): void {
  for (const frame of screen.queryAllByTestId('pitch-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 356, height: 240 } } });
  }
}

/** Renders one screen of a match at the full-match period. `onNavigate` receives each route that it opens. */
export async function renderMatchScreen<Props>(
  component: ComponentType<Props>,
  options: MatchScreenOptions = {},
) {
  periodStore.setState({}, true);
  const onNavigate = jest.fn();
  renderWithProviders(
    <HubMatchContext value={buildMatchData(options)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject" component={component as ComponentType} initialParams={options.params} />
        {DESTINATIONS.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            listeners={({ route }) => ({ focus: () => onNavigate(name, route.params) })}
          >
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </HubMatchContext>,
    { tier: options.tier ?? 'full' },
  );
  await act(async () => {});
  layOutPitches();
  return { onNavigate };
}
