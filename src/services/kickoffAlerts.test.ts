import type { Match } from '@/api/generated';
import { buildMatch, MATCH_ID } from '@/testing/builders';
import { createFakeNotifier, type FakeNotifier } from '@/testing/fakeNotifier';

import { syncKickoffAlerts, type KickoffAlertPlan } from './kickoffAlerts';

const KICKOFF = '2027-01-10T15:00:00Z';
const match = buildMatch({ status: 'scheduled', kickoffUtc: KICKOFF });

let notifier: FakeNotifier;

const syncAlerts = (matches: Match[], plan: Partial<KickoffAlertPlan> = {}) =>
  syncKickoffAlerts(notifier, { matchIds: [MATCH_ID], matches, delaySeconds: 0, ...plan });
const listDeliveryTimes = () => [...notifier.scheduledAlerts.values()].map(({ deliverAt }) => deliverAt);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  notifier = createFakeNotifier();
  await syncAlerts([match]);
});

it('schedules an alert for kick-off that names the match', () => {
  expect([...notifier.scheduledAlerts.values()]).toMatchObject([
    {
      matchId: MATCH_ID,
      title: 'Kick-off: Harbour City v Moorland Rovers',
      body: 'Northern League · Quayside Park',
      deliverAt: Date.parse(KICKOFF),
    },
  ]);
});

it('does not schedule an unchanged alert again', async () => {
  await syncAlerts([match]);
  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

it('moves the alert with the kick-off', async () => {
  await syncAlerts([{ ...match, kickoffUtc: '2027-01-10T17:30:00Z' }]);
  expect(listDeliveryTimes()).toEqual([Date.parse('2027-01-10T17:30:00Z')]);
});

it('holds the alert back by the TV delay', async () => {
  await syncAlerts([match], { delaySeconds: 45 });
  expect(listDeliveryTimes()).toEqual([Date.parse(KICKOFF) + 45_000]);
});

it.each(['postponed', 'live', 'finished'] as const)(
  'cancels the alert of a match that is %s early',
  async (status) => {
    await syncAlerts([{ ...match, status }]);
    expect(listDeliveryTimes()).toEqual([]);
  },
);

it('cancels the alert on unfollowing, with no match data at hand', async () => {
  await syncAlerts([], { matchIds: [] });
  expect(listDeliveryTimes()).toEqual([]);
});

it('keeps the alert of a followed match that has not loaded', async () => {
  await syncAlerts([]);
  expect(listDeliveryTimes()).toHaveLength(1);
});

it('keeps an alert that the system is late to deliver', async () => {
  jest.setSystemTime(Date.parse(KICKOFF) + 30_000);
  await syncAlerts([{ ...match, status: 'live' }]);
  expect(listDeliveryTimes()).toHaveLength(1);
});

it('does not repeat a delivered alert while the start is late', async () => {
  jest.setSystemTime(Date.parse(KICKOFF) + 30_000);
  notifier.scheduledAlerts.clear();
  await syncAlerts([match]);
  expect(listDeliveryTimes()).toEqual([]);
});

it('schedules the 60 earliest of many', async () => {
  const kickoffTimes = Array.from({ length: 70 }, (_, day) => Date.parse(KICKOFF) + day * 86_400_000);
  const matches = kickoffTimes.map((time) => ({
    ...match,
    id: `m${time}`,
    kickoffUtc: new Date(time).toISOString(),
  }));
  await syncAlerts(matches.reverse(), { matchIds: matches.map(({ id }) => id) });
  expect(listDeliveryTimes()).toEqual(kickoffTimes.slice(0, 60));
});
