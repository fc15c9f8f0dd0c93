import type { MatchEvent } from '@/api/generated';
import { AWAY_TEAM_ID, buildAnalysis, buildEvent } from '@/testing/builders';

import { createChartLayout, findTappedMarker, layOutMarkers, spreadPositions } from './chartLayout';
import { listMarkers } from './markers';
import { createTimeScale } from './timeScale';

const layout = createChartLayout(0, 1);
const timeScale = createTimeScale({ width: 376, lastMinute: 90, gap: 0 });

function placeEvents(...events: Partial<MatchEvent>[]) {
  return layOutMarkers(listMarkers(buildAnalysis(events.map(buildEvent))), timeScale, layout);
}

test.each<[Partial<MatchEvent>, string, string]>([
  [{ type: 'goal' }, 'goal', 'outer'],
  [{ type: 'goal', isOwnGoal: true }, 'ownGoal', 'outer'],
  [{ type: 'missed_penalty' }, 'missedPenalty', 'outer'],
  [{ type: 'card', cardColour: 'yellow' }, 'yellowCard', 'inner'],
  [{ type: 'card', cardColour: 'second_yellow' }, 'secondYellow', 'inner'],
  [{ type: 'card', cardColour: 'red' }, 'redCard', 'inner'],
  [{ type: 'substitution' }, 'substitution', 'inner'],
  [{ type: 'shot', outcome: 'success' }, 'shotOnTarget', 'track'],
  [{ type: 'shot', outcome: 'fail' }, 'shotOffTarget', 'track'],
])('%j is a %s marker in the %s lane', (event, kind, lane) => {
  expect(placeEvents(event)).toMatchObject([{ kind, lane }]);
});

test('passes and shoot-out kicks have no marker', () => {
  expect(placeEvents({ type: 'pass' }, { type: 'goal', period: 5, minute: 121 })).toEqual([]);
});

test('an own goal is on the side of the team credited', () => {
  const [marker] = placeEvents({ type: 'goal', isOwnGoal: true, teamId: AWAY_TEAM_ID });

  expect(marker?.y).toBeLessThan(layout.centreY);
});

test('a triple substitution is spread around its minute', () => {
  const substitution = { type: 'substitution', minute: 30 } as const;

  expect(placeEvents(substitution, substitution, substitution).map(({ x }) => x)).toEqual([106, 120, 134]);
});

test('positions with room stay where they are', () => {
  expect(spreadPositions([10, 30, 80], 20, 100)).toEqual([10, 30, 80]);
});

test('a cluster at the end of the axis spreads inward', () => {
  expect(spreadPositions([100, 100, 100], 10, 100)).toEqual([80, 90, 100]);
});

test('more positions than fit share the width evenly', () => {
  expect(spreadPositions([5, 5, 5, 5, 5], 50, 100)).toEqual([0, 25, 50, 75, 100]);
});

test('a tap finds the nearest marker', () => {
  const markers = placeEvents({ type: 'goal', minute: 10 }, { type: 'goal', minute: 15 });

  expect(findTappedMarker(markers, 52, layout.centreY - layout.outerLaneOffset)).toBe(markers[1]);
});

test('a tap far from every marker finds none', () => {
  expect(findTappedMarker(placeEvents({ type: 'goal', minute: 10 }), 200, 20)).toBeUndefined();
});
