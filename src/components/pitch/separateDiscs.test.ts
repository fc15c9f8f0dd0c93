import { getDistance } from './paths';
import { separateDiscs } from './separateDiscs';

const SIZE = { width: 200, height: 200 };

it('leaves discs that do not overlap where they are', () => {
  const discs = [
    { x: 50, y: 50, radius: 10 },
    { x: 80, y: 50, radius: 10 },
  ];

  expect(separateDiscs(discs, SIZE)).toEqual(discs);
});

it('moves discs that share a centre until the gap lies between them', () => {
  const disc = { x: 100, y: 100, radius: 10 };

  const [first, second] = separateDiscs([disc, disc], SIZE, 4);

  expect(getDistance(first!, second!)).toBeCloseTo(24);
});

it('moves the smaller disc further', () => {
  const [large, small] = separateDiscs(
    [
      { x: 100, y: 100, radius: 15 },
      { x: 112, y: 100, radius: 5 },
    ],
    SIZE,
  );

  expect([large!.x, small!.x]).toEqual([98, 118]);
});

it('keeps discs inside the drawing', () => {
  expect(separateDiscs([{ x: 0, y: 200, radius: 10 }], SIZE)).toEqual([{ x: 10, y: 190, radius: 10 }]);
});
