import { getOverlapArea, separateRectangles } from './rectangles';

const SIZE = { width: 356, height: 238 };

it('leaves rectangles that do not touch where they are', () => {
  const rectangles = [
    { x: 10, y: 10, width: 40, height: 30 },
    { x: 100, y: 10, width: 40, height: 30 },
  ];

  expect(separateRectangles(rectangles, SIZE)).toEqual(rectangles);
});

it('moves a rectangle inside the size', () => {
  expect(separateRectangles([{ x: -5, y: 230, width: 40, height: 30 }], SIZE)).toMatchObject([
    { x: 0, y: 208 },
  ]);
});

it('separates a whole team that starts at one point', () => {
  const team = Array.from({ length: 11 }, () => ({ x: 150, y: 100, width: 50, height: 38 }));

  const separated = separateRectangles(team, SIZE);

  const overlaps = separated.flatMap((first, index) =>
    separated.slice(index + 1).map((second) => getOverlapArea(first, second)),
  );
  expect(Math.max(...overlaps)).toBeLessThan(0.02 * 50 * 38);
});
