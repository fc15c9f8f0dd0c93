import { buildEvent, buildMatch } from '@/testing/builders';

import { createMatchReport, parseRange } from './report';

it('parses a range', () => {
  expect(parseRange('46-90')).toEqual({ startMinute: 46, endMinute: 90 });
});

it.each(['45', '90-45', 'first-half', '-5-10'])('refuses --range=%s', (text) => {
  expect(() => parseRange(text)).toThrow(`Invalid --range=${text}`);
});

it("reports the header's score when a goal event is missing", () => {
  const update = { match: buildMatch({ awayScore: 1 }), events: [], possession: [] };

  expect(createMatchReport(update, [])).toMatchObject({ score: [0, 1], goals: [] });
});

it('reports every goal whatever the ranges', () => {
  const events = [buildEvent({ id: 'pass' }), buildEvent({ id: 'goal', type: 'goal' })];

  const report = createMatchReport({ match: buildMatch(), events, possession: [] }, [parseRange('46-90')]);

  expect(report.goals).toEqual([
    { eventId: 'goal', minuteLabel: "11'", teamId: 'home', buildUpEventIds: ['pass'] },
  ]);
});
