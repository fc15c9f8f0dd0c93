import { createTimeScale, findEdgeMinute, getClockX, getEdgeX } from './timeScale';

// Two halves of 45 + 5 minutes, at 2 points a minute.
const STOPPAGE_EVENTS = [
  { period: 1, minute: 49 },
  { period: 2, minute: 94 },
];
const scale = createTimeScale({ width: 210, lastMinute: 90, events: STOPPAGE_EVENTS, gap: 10 });

test('each period is as wide as its minutes, stoppage time included', () => {
  expect(scale.segments).toEqual([
    { period: 1, left: 0, right: 100 },
    { period: 2, left: 110, right: 210 },
  ]);
});

test('a match with extra time has four periods', () => {
  expect(createTimeScale({ width: 300, lastMinute: 120, gap: 4 }).segments).toHaveLength(4);
});

test('first-half stoppage time lies before the same clock minute of the second half', () => {
  expect(getClockX(scale, { period: 1, minute: 47 })).toBe(94);
  expect(getClockX(scale, { period: 2, minute: 47 })).toBe(114);
});

test('an implausible clock stays in its period and leaves room for the others', () => {
  const event = { period: 1, minute: 900 };
  const distortedScale = createTimeScale({ width: 107, lastMinute: 90, events: [event], gap: 0 });

  expect(getClockX(distortedScale, event)).toBe(60);
});

test('a range that ends at 45 covers first-half stoppage time', () => {
  expect(getEdgeX(scale, 'endMinute', 45)).toBe(100);
});

test('a range that starts at 46 begins with the second half', () => {
  expect(getEdgeX(scale, 'startMinute', 46)).toBe(110);
});

test('the half-time gap snaps to the ends of the halves', () => {
  expect(findEdgeMinute(scale, 'endMinute', 104)).toBe(45);
  expect(findEdgeMinute(scale, 'startMinute', 104)).toBe(46);
});

test('a point past either end of the axis snaps to that end', () => {
  expect(findEdgeMinute(scale, 'startMinute', -40)).toBe(0);
  expect(findEdgeMinute(scale, 'endMinute', 400)).toBe(90);
});

test('the end of a period is a number before the axis is measured', () => {
  expect(getEdgeX(createTimeScale({ width: 0, lastMinute: 90, gap: 4 }), 'endMinute', 90)).toBe(0);
});
