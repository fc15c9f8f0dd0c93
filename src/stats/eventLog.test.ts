import { buildEvent } from '@/testing/builders';

import { createEventLog, listEventVersions, mergeEvents, type EventLog } from './eventLog';

const listIds = (log: EventLog) => log.events.map((event) => event.id);

it('orders events by period before the clock', () => {
  const log = createEventLog([
    buildEvent({ id: 'second-half', period: 2, minute: 45 }),
    buildEvent({ id: 'stoppage', period: 1, minute: 47 }),
  ]);

  expect(listIds(log)).toEqual(['stoppage', 'second-half']);
});

it('keeps a corrected event at its first position among events of the same second', () => {
  const log = createEventLog([buildEvent({ id: 'a', seq: 1 }), buildEvent({ id: 'b', seq: 2 })]);

  expect(listIds(mergeEvents(log, [buildEvent({ id: 'a', seq: 3, firstSeq: 1 })]))).toEqual(['a', 'b']);
});

it('replaces an event with a version that has a higher seq', () => {
  const log = createEventLog([buildEvent({ id: 'a', seq: 1, outcome: 'success' })]);

  const merged = mergeEvents(log, [buildEvent({ id: 'a', seq: 2, firstSeq: 1, outcome: 'fail' })]);

  expect(merged.events).toMatchObject([{ id: 'a', outcome: 'fail' }]);
});

it('does not restore a retracted event when its older version arrives late', () => {
  const log = createEventLog([buildEvent({ id: 'a', seq: 2, firstSeq: 1, isDeleted: true })]);

  expect(mergeEvents(log, [buildEvent({ id: 'a', seq: 1 })]).events).toEqual([]);
});

it('returns the same log when nothing is new', () => {
  const event = buildEvent();
  const log = createEventLog([event]);

  expect(mergeEvents(log, [event])).toBe(log);
});

it('marks an earlier pass as a chance when its shot arrives', () => {
  const log = createEventLog([buildEvent({ type: 'pass' }), buildEvent({ type: 'tackle', teamId: 'away' })]);

  expect(mergeEvents(log, [buildEvent({ type: 'shot' })]).events[0]?.isChanceCreated).toBe(true);
});

it('leaves the previous log unchanged', () => {
  const log = createEventLog([buildEvent({ type: 'pass' })]);

  mergeEvents(log, [buildEvent({ type: 'shot' })]);

  expect(log.events).toMatchObject([{ isChanceCreated: false }]);
});

it('restores an equal log from its stored versions', () => {
  const log = createEventLog([buildEvent(), buildEvent({ isDeleted: true })]);

  expect(createEventLog(JSON.parse(JSON.stringify(listEventVersions(log))))).toEqual(log);
});
