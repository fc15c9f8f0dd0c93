import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createProjection } from '@/components/pitch';
import { FULL_MATCH_PERIOD, PERIOD_PRESETS, setPeriod } from '@/context/period';
import type { Tier } from '@/services/billing';
import type { EventFilter, PitchPoint } from '@/stats';
import { saveEntitlement } from '@/storage/entitlement';
import { buildEvent, MATCH_ID } from '@/testing/builders';
import { buildMatchData } from '@/testing/buildMatchData';
import { buildEntitlement, renderWithProviders } from '@/testing/render';

import { Chalkboard } from './Chalkboard';
import { useResolvedFilter } from './useResolvedFilter';

const PITCH_WIDTH = 356;
const Stack = createNativeStackNavigator();
const data = buildMatchData({
  events: [
    buildEvent({ minute: 5, x: 20, y: 20, endX: 40, endY: 20 }),
    buildEvent({ minute: 9, type: 'tackle' }),
    buildEvent({ minute: 20, type: 'shot', outcome: 'fail', x: 90 }),
    buildEvent({ period: 2, minute: 60, outcome: 'fail', x: 60, y: 80, endX: 80, endY: 80 }),
    buildEvent({ period: 2, minute: 70, type: 'goal', teamId: 'away', playerId: null, x: 92 }),
  ],
});

function StatefulChalkboard({ initialFilter }: { initialFilter?: EventFilter }) {
  const [filter, setFilter] = useState(initialFilter);
  return <Chalkboard data={data} filter={useResolvedFilter(filter, data)} onFilterChange={setFilter} />;
}

function measurePitches() {
  for (const frame of screen.getAllByTestId('pitch-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: PITCH_WIDTH, height: 238 } } });
  }
}

async function renderChalkboard(tier: Tier, initialFilter?: EventFilter) {
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Chalkboard">
        {() => <StatefulChalkboard initialFilter={initialFilter} />}
      </Stack.Screen>
    </Stack.Navigator>,
    { tier },
  );
  await screen.findByTestId('pitch-frame');
  measurePitches();
}

function tapPitch(point: PitchPoint) {
  const position = createProjection({ view: 'horizontal', width: PITCH_WIDTH }).project(point);
  act(() =>
    fireGestureHandler(getByGestureTestId('chalkboard-tap'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...position },
    ]),
  );
}

function getSummaries() {
  return screen
    .getAllByTestId('chalkboard-pitch')
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

jest.useFakeTimers();

beforeEach(() => setPeriod(MATCH_ID, FULL_MATCH_PERIOD));

it('summarizes the pitch for a screen reader', async () => {
  await renderChalkboard('full');

  expect(getSummaries()).toEqual(['Chalkboard of Harbour City. Passes: 1 completed, 1 failed.']);
});

it('draws several event types at once', async () => {
  await renderChalkboard('full');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tackles' }));

  expect(screen.getByTestId('legend')).toHaveTextContent(/1 completed1 failedTackles1 won0 lost/);
});

it('names the player, minute and outcome of a tapped mark', async () => {
  await renderChalkboard('full');

  tapPitch({ x: 70, y: 82 });

  expect(screen.getByTestId('callout')).toHaveTextContent("A. Striker · 61'Forward pass · Failed · 21 m");
});

it('closes the callout on a tap away from every mark', async () => {
  await renderChalkboard('full');
  tapPitch({ x: 70, y: 82 });
  expect(screen.getByTestId('callout')).toBeOnTheScreen();

  tapPitch({ x: 5, y: 95 });

  expect(screen.queryByTestId('callout')).toBeNull();
});

it('closes the callout when its event leaves the period', async () => {
  await renderChalkboard('full');
  tapPitch({ x: 70, y: 82 });
  expect(screen.getByTestId('callout')).toBeOnTheScreen();

  act(() => setPeriod(MATCH_ID, PERIOD_PRESETS.firstHalf));

  expect(screen.queryByTestId('callout')).toBeNull();
});

it('draws one pitch for each half', async () => {
  await renderChalkboard('full');

  act(() => setPeriod(MATCH_ID, PERIOD_PRESETS.halves));
  measurePitches();

  expect(getSummaries()).toEqual([
    expect.stringContaining('1 completed, 0 failed'),
    expect.stringContaining('0 completed, 1 failed'),
  ]);
});

it("returns to the team's shots when the subscription ends", async () => {
  await renderChalkboard('full', { teamId: 'home', playerId: 'home-9', categories: ['passes'] });

  act(() => saveEntitlement(buildEntitlement({ tier: 'free' })));

  expect(getSummaries()).toEqual(['Chalkboard of Harbour City. Shots: 0 goals, 0 saved, 1 off or blocked.']);
});

it("shows the other team's shots on the free tier", async () => {
  await renderChalkboard('free');

  fireEvent.press(screen.getByRole('radio', { name: 'Moorland Rovers' }));

  expect(getSummaries()).toEqual([
    'Chalkboard of Moorland Rovers. Shots: 1 goal, 0 saved, 0 off or blocked.',
  ]);
});

describe('without events', () => {
  it('asks for an event type when none is ticked', async () => {
    await renderChalkboard('full', { teamId: 'home', categories: [] });

    expect(screen.getByText('Pick an event type')).toBeOnTheScreen();
  });

  it('offers to clear filters that exclude everything', async () => {
    await renderChalkboard('full', { teamId: 'home', categories: ['tackles'], outcome: 'fail' });

    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(screen.getByText('1 tackle')).toBeOnTheScreen();
  });

  it('offers the full match when the events are in another period', async () => {
    setPeriod(MATCH_ID, PERIOD_PRESETS.secondHalf);
    await renderChalkboard('full', { teamId: 'home', categories: ['tackles'] });

    fireEvent.press(screen.getByRole('button', { name: 'Show full match' }));
    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByText('1 tackle')).toBeOnTheScreen();
  });
});
