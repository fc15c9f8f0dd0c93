import { createMemoryFileStore } from '@/testing/memoryFileStore';

import { hashText } from './cacheFormat';
import { FileCache } from './fileCache';

/** Three of these fit in the cache, and four do not. */
const VALUE = 'x'.repeat(1000);
const MAX_BYTES = 3500;

let fileStore: ReturnType<typeof createMemoryFileStore>;
let cache: FileCache;

async function writeInOrder(...keys: string[]) {
  for (const key of keys) {
    jest.advanceTimersByTime(1000);
    await cache.write(key, VALUE);
  }
}

async function listStoredKeys(...keys: string[]) {
  const names = await Promise.all(keys.map(hashText));
  return keys.filter((_, index) => fileStore.files.has(names[index] ?? ''));
}

beforeEach(() => {
  jest.useFakeTimers();
  fileStore = createMemoryFileStore();
  cache = new FileCache(fileStore, MAX_BYTES);
});
afterEach(() => jest.restoreAllMocks());

describe('eviction', () => {
  it('removes the least recently viewed entry', async () => {
    await writeInOrder('a', 'b', 'c');
    jest.advanceTimersByTime(1000);
    await cache.read('a');
    await writeInOrder('d');
    expect(await listStoredKeys('a', 'b', 'c', 'd')).toEqual(['a', 'c', 'd']);
  });

  it('keeps an unfinished match in preference to newer finished ones', async () => {
    await cache.write('live', VALUE, { isProtected: true });
    await writeInOrder('a', 'b', 'c');
    expect(await listStoredKeys('live', 'a', 'b', 'c')).toEqual(['live', 'b', 'c']);
  });

  it('holds the limit when every entry is protected', async () => {
    for (const key of 'abcde') await cache.write(key, VALUE, { isProtected: true });
    expect(await cache.getByteCount()).toBeLessThanOrEqual(MAX_BYTES);
  });

  it('remembers the viewing order across a restart', async () => {
    await writeInOrder('a', 'b', 'c', 'a');
    cache = new FileCache(fileStore, MAX_BYTES);
    await writeInOrder('d');
    expect(await listStoredKeys('a', 'b', 'c', 'd')).toEqual(['a', 'c', 'd']);
  });

  it('removes the summary with its entry', async () => {
    await cache.write('a', VALUE, { summary: 'short' });
    await writeInOrder('b', 'c', 'd');
    expect(await cache.readSummary('a')).toBeNull();
  });
});

describe('damage', () => {
  it.each([
    ['truncated', (text: string) => text.slice(0, 500)],
    ['empty', () => ''],
    ['altered but still JSON', (text: string) => text.replace('xxx', 'xyx')],
    ['of another format version', (text: string) => text.replace(/^1 /, '2 ')],
  ])('reads a file that is %s as a miss', async (_, damage) => {
    await cache.write('a', VALUE);
    const name = await hashText('a');
    fileStore.files.set(name, damage(fileStore.files.get(name) ?? ''));
    expect(await cache.read('a')).toBeNull();
  });

  it('rebuilds a damaged index from the files', async () => {
    await cache.write('a', 'Modrić ⚽', { summary: 'short' });
    const byteCount = await cache.getByteCount();
    fileStore.files.set('index', '{');
    expect(await new FileCache(fileStore).getByteCount()).toBe(byteCount);
  });

  it('keeps the old value when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await cache.write('a', 'old');
    jest.spyOn(fileStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    await cache.write('a', 'new');
    expect(await cache.read('a')).toBe('old');
  });
});

it('reads no other entry to open one', async () => {
  await writeInOrder('a', 'b', 'c');
  const read = jest.spyOn(fileStore, 'read');
  await new FileCache(fileStore).read('b');
  expect(read.mock.calls.flat().filter((name) => name !== 'index')).toEqual([await hashText('b')]);
});

it('is empty after clearing, even of a write that was still queued', async () => {
  void cache.write('a', VALUE);
  await cache.clear();
  expect([await cache.getByteCount(), fileStore.files.size]).toEqual([0, 0]);
});
