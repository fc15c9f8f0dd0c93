import { formatCountdown } from './countdown';

const NOW = new Date(2027, 0, 10, 16, 25);

test.each([
  [new Date(2027, 0, 10, 16, 20), 'Waiting for kick-off'],
  [new Date(2027, 0, 10, 16, 25, 20), 'Kick-off in 1 min'],
  [new Date(2027, 0, 10, 17, 30), 'Kick-off in 1 h 5 min'],
  [new Date(2027, 0, 13, 12, 0), 'Kick-off in 3 days'],
])('a kick-off at %s reads "%s"', (kickoff, expected) => {
  expect(formatCountdown(kickoff.toISOString(), NOW)).toBe(expected);
});
