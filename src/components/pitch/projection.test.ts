import { getCellBounds } from '@/stats';

import { getDistance } from './paths';
import { createProjection, getDepthMetres, mirrorProjection, projectBounds } from './projection';

describe('createProjection', () => {
  it.each(['horizontal', 'vertical', 'attackingEnd'] as const)(
    'keeps 105 by 68 proportions in %s',
    (view) => {
      const { project } = createProjection({ view, width: 356 });
      const corner = project({ x: 0, y: 0 });

      const length = getDistance(corner, project({ x: 100, y: 0 }));
      const breadth = getDistance(corner, project({ x: 0, y: 100 }));

      expect(length / breadth).toBeCloseTo(105 / 68);
    },
  );

  it('attacks to the right with the left touchline on top when horizontal', () => {
    const { project } = createProjection({ view: 'horizontal', width: 112 });

    expect(project({ x: 100, y: 0 })).toEqual({ x: 108.5, y: 3.5 });
  });

  it('attacks upward with the left touchline on the left when vertical', () => {
    const { project } = createProjection({ view: 'vertical', width: 75 });

    expect(project({ x: 100, y: 0 })).toEqual({ x: 3.5, y: 3.5 });
  });

  it('ends the attacking end at depthMetres', () => {
    const { project, height } = createProjection({ view: 'attackingEnd', width: 356, depthMetres: 52.5 });

    expect(project({ x: 50, y: 50 }).y).toBeCloseTo(height);
  });

  it('scales marks in proportion to the width', () => {
    expect(createProjection({ view: 'horizontal', width: 356 * 3 }).markScale).toBeCloseTo(3);
  });
});

it('mirrors a projection through the centre spot', () => {
  const projection = createProjection({ view: 'horizontal', width: 356 });

  expect(mirrorProjection(projection).project({ x: 90, y: 20 })).toEqual(
    projection.project({ x: 10, y: 80 }),
  );
});

it('projects bounds to a rectangle of positive size on an upright pitch', () => {
  const rectangle = projectBounds(createProjection({ view: 'vertical', width: 75 }), getCellBounds(5));

  expect(rectangle).toEqual({ x: 3.5, y: 3.5, width: expect.closeTo(17), height: expect.closeTo(17.5) });
});

describe('getDepthMetres', () => {
  it('keeps the minimum depth for shots near the goal', () => {
    expect(getDepthMetres([{ x: 90, y: 50 }], 42)).toBe(42);
  });

  it.each([45, 0])('deepens the crop to show a shot from x = %d', (x) => {
    const shot = { x, y: 50 };
    const projection = createProjection({
      view: 'attackingEnd',
      width: 356,
      depthMetres: getDepthMetres([shot]),
    });

    expect(projection.project(shot).y).toBeLessThan(projection.height);
  });
});
