import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { feedbackStore } from './feedback';
import { followedMatchStore } from './followedMatches';
import { createRecordStore } from './recordStore';

const schema = z.object({ id: z.string(), title: z.string() });
const store = createRecordStore({ name: 'notes', schema, getId: (note) => note.id });
const note = { id: 'a', title: 'Press high' };

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('replaces the record with the same id', async () => {
  await store.save(note);
  await store.save({ ...note, title: 'Sit deep' });
  expect(await store.list()).toEqual([{ id: 'a', title: 'Sit deep' }]);
});

it('deletes one record', async () => {
  await store.save(note);
  await store.save({ ...note, id: 'b' });
  await store.delete('b');
  expect(await store.list()).toEqual([note]);
});

it.each([
  ['is not JSON', '{"version":1,"rec'],
  ['lacks a field', '{"version":1,"record":{"id":"b"}}'],
  ['has a later format', '{"version":2,"record":{"id":"b","title":"New"}}'],
])('skips but keeps a row that %s', async (_, row) => {
  await AsyncStorage.setItem('notes/b', row);
  await store.save(note);
  expect([await store.list(), await AsyncStorage.getItem('notes/b')]).toEqual([[note], row]);
});

it('migrates a record of an earlier format', async () => {
  await store.save(note);
  const nextStore = createRecordStore({
    name: 'notes',
    schema: schema.extend({ isPinned: z.boolean() }),
    getId: ({ id }) => id,
    migrations: [(record) => ({ ...(record as object), isPinned: false })],
  });
  expect(await nextStore.list()).toEqual([{ ...note, isPinned: false }]);
});

it('rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(store.save(note)).rejects.toThrow('disk is full');
});

it('opens a followed match of format 1', async () => {
  const record = {
    matchId: 'm1',
    notifyKickoff: true,
    notifyGoals: false,
    createdAt: '2027-01-10T12:00:00.000Z',
  };
  await AsyncStorage.setItem('followedMatches/m1', JSON.stringify({ version: 1, record }));
  expect(await followedMatchStore.list()).toEqual([record]);
});

it('opens feedback of format 1', async () => {
  const id = '0b0e7d0c-6f0e-4c53-9d55-0a4f0f3f7a11';
  const record = {
    id,
    message: 'Hi',
    appVersion: '1.0.0',
    createdAt: '2027-01-10T12:00:00.000Z',
    sentState: 'pending',
  };
  await AsyncStorage.setItem(`feedback/${id}`, JSON.stringify({ version: 1, record }));
  expect(await feedbackStore.list()).toEqual([record]);
});
