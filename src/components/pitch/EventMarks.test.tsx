import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import type { EventOutcome } from '@/api/generated';
import { buildAnalysis, buildEvents } from '@/testing/builders';

import { EventMarks } from './EventMarks';
import { Pitch } from './Pitch';
import { createProjection } from './projection';

const projection = createProjection({ view: 'horizontal', width: 356 });

function renderPaths(passCount: number, outcome: EventOutcome = 'success', visibleCount?: number) {
  const { events } = buildAnalysis(buildEvents(passCount, { endX: 70, endY: 30, outcome }));
  const view = render(
    <Pitch projection={projection}>
      <EventMarks events={events} projection={projection} visibleCount={visibleCount} />
    </Pitch>,
  );
  return view.UNSAFE_getAllByType(Path).map(({ props }) => props);
}

function countDashedLines(paths: ReturnType<typeof renderPaths>) {
  return paths.filter((path) => path.strokeDasharray).flatMap(({ d }) => d.match(/M/g) ?? []).length;
}

it('draws 1,000 passes with as many nodes as one', () => {
  expect(renderPaths(1000)).toHaveLength(renderPaths(1).length);
});

it('dashes failed passes only', () => {
  expect(countDashedLines(renderPaths(3, 'fail'))).toBe(3);
  expect(countDashedLines(renderPaths(3))).toBe(0);
});

it('draws only the first visibleCount events', () => {
  expect(countDashedLines(renderPaths(5, 'fail', 2))).toBe(2);
});
