import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildAnalysis, buildEvent } from '@/testing/builders';

import { Arrows } from './Arrows';
import { layOutMarks } from './marks';
import { createProjection } from './projection';

const STYLE = { colour: 'green', opacity: 1, lineWidth: 1, isCompact: false };
const { events } = buildAnalysis([60, 70].map((endX) => buildEvent({ endX, endY: 30 })));
const marks = layOutMarks(events, createProjection({ view: 'horizontal', width: 356 }));

function getLineProps() {
  return screen.UNSAFE_getAllByType(Path)[0]!.props;
}

it('skips a render with the same marks in a new array', () => {
  render(<Arrows {...STYLE} marks={marks} />);
  const previousProps = getLineProps();

  screen.rerender(<Arrows {...STYLE} marks={[...marks]} />);

  expect(getLineProps()).toBe(previousProps);
});

it('redraws when a mark is replaced', () => {
  render(<Arrows {...STYLE} marks={marks.slice(0, 1)} />);

  screen.rerender(<Arrows {...STYLE} marks={marks.slice(1)} />);

  expect(getLineProps().d).toBe(marks[1]!.arrow!.line);
});

it('redraws when the last mark is removed', () => {
  render(<Arrows {...STYLE} marks={marks} />);

  screen.rerender(<Arrows {...STYLE} marks={marks.slice(0, 1)} />);

  expect(getLineProps().d).toBe(marks[0]!.arrow!.line);
});

it('redraws when only the style changes', () => {
  render(<Arrows {...STYLE} marks={marks} />);

  screen.rerender(<Arrows {...STYLE} marks={marks} opacity={0.5} />);

  expect(getLineProps().strokeOpacity).toBe(0.5);
});
