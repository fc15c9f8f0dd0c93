import * as fc from 'fast-check';

import type { MatchEvent } from '@/api/generated';
import { buildAnalysis, buildEvent } from '@/testing/builders';

import { aggregateRange, getTeamFigures } from './aggregate';
import { countCategory, EVENT_CATEGORIES, selectEvents } from './eventFilter';
import { createEventLog, EMPTY_EVENT_LOG, mergeEvents } from './eventLog';
import { COUNT_FIELDS } from './figures';
import { getInfluenceBreakdown } from './influence';
import { getPeriodStartMinute } from './matchClock';
import { clampRange, FULL_MATCH_RANGE, RANGE_PRESETS } from './ranges';

fc.configureGlobal({ seed: 20270110, numRuns: 150 });

const coordinate = fc.integer({ min: 0, max: 100 });

const eventFields = fc.record({
  id: fc.nat(30).map(String),
  period: fc.constantFrom(1, 1, 1, 2, 2, 3, 4, 5),
  minutesIntoPeriod: fc.constantFrom(0, 1, 14, 44, 47),
  second: fc.nat(2),
  teamId: fc.constantFrom('home', 'away'),
  shirtNumber: fc.option(fc.nat(3)),
  type: fc.oneof(
    fc.constantFrom('pass', 'shot', 'goal'),
    fc.constantFrom('pass', 'cross', 'take_on', 'tackle', 'interception', 'clearance', 'foul'),
    fc.constantFrom('pass', 'card', 'substitution', 'missed_penalty', 'chance_created'),
  ),
  outcome: fc.constantFrom('success', 'success', 'fail', 'none'),
  cardColour: fc.constantFrom('yellow', 'second_yellow', 'red'),
  x: coordinate,
  y: coordinate,
  isOwnGoal: fc.constantFrom(false, false, false, true),
  isDeleted: fc.constantFrom(false, false, false, true),
});

/** A delivery log by `seq`. Ids repeat, so it holds corrections and retractions. */
const deliveryLog = fc.array(eventFields, { maxLength: 60, size: 'max' }).map((records) =>
  records.map(({ minutesIntoPeriod, shirtNumber, ...fields }, index) =>
    buildEvent({
      ...fields,
      seq: index + 1,
      firstSeq: records.findIndex(({ id }) => id === fields.id) + 1,
      minute: getPeriodStartMinute(fields.period) - 1 + minutesIntoPeriod,
      playerId: shirtNumber === null ? null : `${fields.teamId}-${shirtNumber}`,
    }),
  ),
);

const shuffledLog = deliveryLog.chain((events) => fc.shuffledSubarray(events, { minLength: events.length }));

const anyRange = fc.record({ startMinute: fc.double(), endMinute: fc.double() });
const validRange = fc
  .record({ startMinute: fc.nat(130), endMinute: fc.nat(130) })
  .map((range) => clampRange(range));

const mergeOneByOne = (events: MatchEvent[]) =>
  events.reduce((log, event) => mergeEvents(log, [event]), EMPTY_EVENT_LOG);

it('gives the same events for any delivery order as for one ordered batch', () => {
  fc.assert(
    fc.property(shuffledLog, (events) => {
      const orderedEvents = [...events].sort((first, second) => first.seq - second.seq);

      expect(mergeOneByOne(events).events).toEqual(createEventLog(orderedEvents).events);
    }),
  );
});

it('ignores repeated delivery', () => {
  fc.assert(
    fc.property(shuffledLog, fc.nat(60), (events, repeatCount) => {
      const log = createEventLog(events);

      expect(mergeEvents(log, events.slice(0, repeatCount))).toBe(log);
    }),
  );
});

it('sums the halves and extra time to the full match', () => {
  fc.assert(
    fc.property(deliveryLog, (events) => {
      const analysis = buildAnalysis(events);
      const { fullMatch, ...parts } = RANGE_PRESETS;
      const total = getTeamFigures(aggregateRange(analysis, fullMatch), 'home');
      const partFigures = Object.values(parts).map((range) =>
        getTeamFigures(aggregateRange(analysis, range), 'home'),
      );

      for (const field of [...COUNT_FIELDS, 'influenceScore'] as const) {
        expect(partFigures.reduce((sum, figures) => sum + figures[field], 0)).toBeCloseTo(total[field], 9);
      }
    }),
  );
});

it('sums the influence breakdown to the score', () => {
  fc.assert(
    fc.property(deliveryLog, (events) => {
      for (const figures of Object.values(aggregateRange(buildAnalysis(events), FULL_MATCH_RANGE).players)) {
        const points = getInfluenceBreakdown(figures).reduce((sum, term) => sum + term.points, 0);

        expect(points).toBe(figures.influenceScore);
      }
    }),
  );
});

it('selects as many events for a chalkboard as the figures count', () => {
  fc.assert(
    fc.property(deliveryLog, validRange, (events, range) => {
      const analysis = buildAnalysis(events);
      const selected = selectEvents(analysis, { teamId: 'home', categories: [...EVENT_CATEGORIES] }, range);

      expect(getTeamFigures(aggregateRange(analysis, range), 'home')).toMatchObject({
        actionCount: selected.length,
        passCount: countCategory(selected, 'passes').totalCount,
        shotCount: countCategory(selected, 'shots').totalCount,
        shotOnTargetCount: countCategory(selected, 'shots').successCount,
        chanceCreatedCount: countCategory(selected, 'chances').totalCount,
      });
    }),
  );
});

it('clamps any numbers to whole minutes with 0 <= start < end <= 130', () => {
  fc.assert(
    fc.property(anyRange, (range) => {
      const { startMinute, endMinute } = clampRange(range);

      expect([startMinute, endMinute].every(Number.isInteger)).toBe(true);
      expect(startMinute).toBeGreaterThanOrEqual(0);
      expect(endMinute).toBeGreaterThan(startMinute);
      expect(endMinute).toBeLessThanOrEqual(130);
    }),
  );
});

it('leaves a clamped range unchanged', () => {
  fc.assert(
    fc.property(validRange, (range) => {
      expect(clampRange(range)).toEqual(range);
    }),
  );
});
