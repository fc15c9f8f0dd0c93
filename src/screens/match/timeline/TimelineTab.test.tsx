import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  AWAY_TEAM_ID,
  buildEvent,
  buildEvents,
  buildMatch,
  buildPlayer,
  buildPossessionSample,
  MATCH_ID,
} from '@/testing/builders';
import type { FakeMatch } from '@/testing/fakeServer';
import { renderHub } from '@/testing/renderHub';
import { dragRange, layOutView, pinchRange, tapTimeline } from '@/testing/timelineGestures';

// Touch coordinates on a chart of 418 points, where a minute is 4 points wide.
const KICKOFF_X = 18;
const HALFTIME_X = 206;
const SECOND_HALF_X = 212;
const FULL_TIME_X = 400;
/** Jest's window is 750 points wide, so the band lies under the tablet's taller graph. */
const HOME_GOAL_LANE_Y = 143;

const PLAYERS = [buildPlayer(), buildPlayer({ id: 'home-7', name: 'B. Winger', shirtNumber: 7 })];
const POSSESSION = [
  buildPossessionSample({ minute: 20, homeShare: 0.7 }),
  buildPossessionSample({ minute: 60, homeShare: 0.4 }),
];

async function renderTimeline(fakeMatch: Partial<FakeMatch> = {}) {
  renderHub({ players: PLAYERS, possession: POSSESSION, ...fakeMatch }, 'full');
  await layOutView('timeline-chart', 418);
}

function activateMarker(name: RegExp) {
  const marker = within(screen.getByTestId('timeline-axis')).getByRole('button', { name });
  fireEvent(marker, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

const getEventList = () => within(screen.getByLabelText('Match events'));

describe('the period', () => {
  test('a pinch on the second half gives its possession', async () => {
    await renderTimeline();

    pinchRange('timeline', SECOND_HALF_X, FULL_TIME_X);

    expect(screen.getByLabelText('Possession: 40% to 60%')).toBeOnTheScreen();
  });

  test('a drag to half-time keeps first-half stoppage time and drops the second half', async () => {
    const events = [
      buildEvent({ type: 'shot', minute: 46 }),
      buildEvent({ type: 'shot', period: 2, minute: 46 }),
    ];
    await renderTimeline({ events });

    dragRange('timeline', FULL_TIME_X, HALFTIME_X);

    expect(screen.getByLabelText('Shots: 1 to 0')).toBeOnTheScreen();
  });

  test('"1st v 2nd half" shows both halves in one row', async () => {
    await renderTimeline();

    fireEvent.press(screen.getByRole('radio', { name: '1st v 2nd half' }));

    expect(screen.getByLabelText('Possession: 1st half 70% to 30%, 2nd half 40% to 60%')).toBeOnTheScreen();
  });

  test('a drag ends the comparison of halves', async () => {
    await renderTimeline();
    fireEvent.press(screen.getByRole('radio', { name: '1st v 2nd half' }));

    dragRange('timeline', KICKOFF_X, SECOND_HALF_X);

    expect(screen.getByRole('radio', { name: '2nd half' })).toBeChecked();
  });
});

describe('statistics and graphs', () => {
  test('pass accuracy is a dash for a team without passes', async () => {
    await renderTimeline({ events: [...buildEvents(4), buildEvent({ outcome: 'fail' })] });

    expect(screen.getByLabelText('Pass accuracy: 80% to –')).toBeOnTheScreen();
  });

  test('the xG graph has a text summary', async () => {
    await renderTimeline({ events: [buildEvent({ type: 'missed_penalty' })] });

    fireEvent.press(screen.getByRole('radio', { name: 'xG' }));

    expect(
      screen.getByLabelText("Expected goals graph, 0' – 90': Harbour 0.73, Moorland 0.00"),
    ).toBeOnTheScreen();
  });

  test('the first minute of a match says what is still to come', async () => {
    await renderTimeline({ match: buildMatch({ status: 'live', period: 1, minute: 0 }), possession: [] });

    expect(screen.getByLabelText('No possession figures yet')).toBeOnTheScreen();
    expect(screen.getByText(/will appear here as they happen/)).toBeOnTheScreen();
  });
});

describe('the event list', () => {
  test('the half-time score counts a goal in stoppage time', async () => {
    await renderTimeline({ events: [buildEvent({ type: 'goal', minute: 47 })] });

    expect(getEventList().getByLabelText('Half-time, 1–0')).toBeOnTheScreen();
  });

  test('a live second half has no full-time row', async () => {
    await renderTimeline({ match: buildMatch({ status: 'live', period: 2, minute: 60 }) });

    expect(getEventList().getByText('Half-time')).toBeOnTheScreen();
    expect(getEventList().queryByText('Full time')).toBeNull();
  });

  test('a shoot-out lists each kick with the tally', async () => {
    const kick = { period: 5, minute: 121 };
    await renderTimeline({
      events: [
        buildEvent({ ...kick, type: 'goal' }),
        buildEvent({ ...kick, type: 'missed_penalty', teamId: AWAY_TEAM_ID, playerId: null }),
      ],
    });

    expect(screen.getByLabelText('A. Striker, Scored, 1–0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unknown player, Saved, 1–0')).toBeOnTheScreen();
  });
});

describe('the marker sheet', () => {
  const events = [
    buildEvent({ minute: 19, playerId: 'home-7', x: 80, y: 20 }),
    buildEvent({ minute: 20, type: 'goal', x: 90 }),
    buildEvent({ minute: 25, type: 'shot', outcome: 'fail' }),
    buildEvent({ minute: 30, type: 'substitution', relatedPlayerId: 'home-7' }),
  ];

  test('a tap beside a goal opens its scorer and assist', async () => {
    await renderTimeline({ events });

    tapTimeline(KICKOFF_X + 90, HOME_GOAL_LANE_Y);

    expect(await screen.findByText('Harbour lead 1–0')).toBeOnTheScreen();
    expect(screen.getByText('Assist: B. Winger')).toBeOnTheScreen();
  });

  test('a screen reader opens a shot tick', async () => {
    await renderTimeline({ events });

    activateMarker(/^26', Shot off target, A. Striker/);

    expect(await screen.findByText('Shot off target')).toBeOnTheScreen();
  });

  test("VoiceOver's double tap opens a shot tick", async () => {
    await renderTimeline({ events });

    fireEvent(screen.getByRole('button', { name: /^26', Shot off target/ }), 'accessibilityTap');

    expect(await screen.findByText('Shot off target')).toBeOnTheScreen();
  });

  test('Next skips shots on the way to the next key event', async () => {
    await renderTimeline({ events });
    activateMarker(/^21', Goal/);

    fireEvent.press(await screen.findByRole('button', { name: 'Next event' }));

    expect(await screen.findByRole('button', { name: 'B. Winger, Comes on' })).toBeOnTheScreen();
  });

  test('"View player" opens the scorer', async () => {
    await renderTimeline({ events });
    activateMarker(/^21', Goal/);

    fireEvent.press(await screen.findByRole('button', { name: 'View player' }));

    expect(
      await screen.findByText(`PlayerDetail {"matchId":"${MATCH_ID}","playerId":"home-9"}`),
    ).toBeOnTheScreen();
  });
});
