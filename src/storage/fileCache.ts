import type { FileStore } from '@/services/fileStore';

import { decodeCacheFile, encodeCacheFile, hashText } from './cacheFormat';

export const MAX_CACHE_BYTES = 200_000_000;
const INDEX_FILE_NAME = 'index';
const SUMMARY_SUFFIX = '.summary';

interface IndexEntry {
  /** Size of the file and its summary. */
  byteCount: number;
  viewedAt: number;
  isProtected: boolean;
}

type CacheIndex = Map<string, IndexEntry>;

interface WriteOptions {
  /** A protected entry is evicted only after all the others. */
  isProtected?: boolean;
  /** A small companion of the value, readable without it and evicted with it. */
  summary?: unknown;
}

const sumBytes = (index: CacheIndex): number =>
  [...index.values()].reduce((total, entry) => total + entry.byteCount, 0);

const countBytes = (text: string): number => new TextEncoder().encode(text).length;

/**
 * JSON values in files, evicted least recently viewed first. Reading and writing never reject:
 * a damaged file is a cache miss, and a value that cannot be written is downloaded again.
 */
export class FileCache {
  private index: CacheIndex | undefined;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly fileStore: FileStore,
    private readonly maxBytes = MAX_CACHE_BYTES,
  ) {}

  /** Reads one file and does not wait for the index, so its time is independent of the cache's size. */
  async read<Value>(key: string): Promise<Value | null> {
    const name = await hashText(key);
    const value = await this.readFile<Value>(name);
    if (value !== null) void this.enqueueWrite((index) => this.markViewed(index, name));
    return value;
  }

  async readSummary<Summary>(key: string): Promise<Summary | null> {
    return this.readFile<Summary>((await hashText(key)) + SUMMARY_SUFFIX);
  }

  async readAllSummaries<Summary>(): Promise<Summary[]> {
    const names = await this.enqueue(async (index) => [...index.keys()]);
    const summaries = await Promise.all(names.map((name) => this.readFile<Summary>(name + SUMMARY_SUFFIX)));
    return summaries.filter((summary) => summary !== null);
  }

  write(key: string, value: unknown, options: WriteOptions = {}): Promise<void> {
    return this.enqueueWrite(async (index) => {
      const name = await hashText(key);
      const text = await encodeCacheFile(value);
      const summaryText = options.summary ? await encodeCacheFile(options.summary) : '';
      index.set(name, {
        byteCount: countBytes(text) + countBytes(summaryText),
        viewedAt: Date.now(),
        isProtected: options.isProtected ?? false,
      });
      await this.evict(index, name);
      // The index goes first, so that a crash cannot leave a file that is never evicted.
      await this.saveIndex(index);
      await this.fileStore.write(name, text);
      if (summaryText) await this.fileStore.write(name + SUMMARY_SUFFIX, summaryText);
    });
  }

  getByteCount(): Promise<number> {
    return this.enqueue(async (index) => sumBytes(index));
  }

  clear(): Promise<void> {
    return this.enqueue(async (index) => {
      await this.fileStore.clear();
      index.clear();
    });
  }

  private async readFile<Value>(name: string): Promise<Value | null> {
    try {
      const text = await this.fileStore.read(name);
      return text === null ? null : await decodeCacheFile<Value>(text);
    } catch (error) {
      console.warn(`Cache read failed: name=${name}`, error);
      return null;
    }
  }

  /** Runs `task` after every earlier task has settled. */
  private enqueue<Result>(task: (index: CacheIndex) => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => task((this.index ??= await this.loadIndex())));
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private enqueueWrite(task: (index: CacheIndex) => Promise<void>): Promise<void> {
    return this.enqueue(task).catch((error) => console.warn('Cache write failed', error));
  }

  /** Reads the index, or rebuilds a missing or damaged one from the directory listing. */
  private async loadIndex(): Promise<CacheIndex> {
    const storedEntries = await this.readFile<[string, IndexEntry][]>(INDEX_FILE_NAME);
    if (storedEntries) return new Map(storedEntries);

    const index: CacheIndex = new Map();
    for (const file of await this.fileStore.list()) {
      if (file.name === INDEX_FILE_NAME) continue;
      const name = file.name.replace(SUMMARY_SUFFIX, '');
      const byteCount = file.byteCount + (index.get(name)?.byteCount ?? 0);
      index.set(name, { byteCount, viewedAt: 0, isProtected: false });
    }
    return index;
  }

  private async saveIndex(index: CacheIndex): Promise<void> {
    await this.fileStore.write(INDEX_FILE_NAME, await encodeCacheFile([...index]));
  }

  private async markViewed(index: CacheIndex, name: string): Promise<void> {
    const entry = index.get(name);
    if (!entry) return;
    entry.viewedAt = Date.now();
    await this.saveIndex(index);
  }

  private async evict(index: CacheIndex, keptName: string): Promise<void> {
    let excessBytes = sumBytes(index) - this.maxBytes;
    if (excessBytes <= 0) return;
    const candidates = [...index]
      .filter(([name]) => name !== keptName)
      .sort(([, a], [, b]) => Number(a.isProtected) - Number(b.isProtected) || a.viewedAt - b.viewedAt);
    for (const [name, entry] of candidates) {
      if (excessBytes <= 0) return;
      await this.fileStore.delete(name + SUMMARY_SUFFIX);
      await this.fileStore.delete(name);
      index.delete(name);
      excessBytes -= entry.byteCount;
    }
  }
}

const cachesByFileStore = new WeakMap<FileStore, FileCache>();

/** Returns the only cache of `fileStore`: a second one would overwrite the first one's index. */
export function getFileCache(fileStore: FileStore): FileCache {
  const cache = cachesByFileStore.get(fileStore) ?? new FileCache(fileStore);
  cachesByFileStore.set(fileStore, cache);
  return cache;
}
