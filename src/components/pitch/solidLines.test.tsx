import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildAnalysis, buildEvents } from '@/testing/builders';

import { MarkGlyph } from './MarkGlyph';
import { layOutMarks } from './marks';
import { Pitch } from './Pitch';
import { createProjection } from './projection';
import { SelectedMark } from './SelectedMark';

const projection = createProjection({ view: 'horizontal', width: 356 });
const { events } = buildAnalysis(buildEvents(1, { endX: 70, endY: 30, outcome: 'success' }));
const selectedPass = (
  <Pitch projection={projection}>
    {layOutMarks(events, projection).map((mark) => (
      <SelectedMark key={mark.event.id} mark={mark} projection={projection} />
    ))}
  </Pitch>
);

// Android's DashPathEffect throws on an empty array, which ends the app.
it.each([
  ["the legend's arrow", <MarkGlyph key="glyph" shape="arrow" outcome="success" />],
  ['a selected pass', selectedPass],
])('gives %s no empty dash array', (_name, element) => {
  const paths = render(element).UNSAFE_getAllByType(Path);
  expect(paths.map(({ props }) => props.strokeDasharray)).not.toContainEqual([]);
});
