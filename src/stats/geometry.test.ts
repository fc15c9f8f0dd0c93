import { getGoalDistanceMetres, getLengthMetres } from './geometry';

it('measures a 105 by 68 metre pitch', () => {
  expect(getLengthMetres({ x: 0, y: 0, endX: 100, endY: 100 })).toBeCloseTo(Math.hypot(105, 68));
});

it('has no length without an end point', () => {
  expect(getLengthMetres({ x: 10, y: 10 })).toBeNull();
});

it('measures the distance to the centre of the goal', () => {
  expect(getGoalDistanceMetres({ x: 80, y: 50 })).toBeCloseTo(21);
});
