import type { FileStore } from '@/services/fileStore';

const CACHE_NAME = 'files';

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStore(): FileStore {
  const openCache = () => caches.open(CACHE_NAME);

  return {
    async read(name) {
      const response = await (await openCache()).match(`/${name}`);
      return response ? response.text() : null;
    },
    async write(name, text) {
      await (await openCache()).put(`/${name}`, new Response(text));
    },
    async delete(name) {
      await (await openCache()).delete(`/${name}`);
    },
    async list() {
      const cache = await openCache();
      return Promise.all(
        (await cache.keys()).map(async (request) => ({
          name: new URL(request.url).pathname.slice(1),
          byteCount: (await (await cache.match(request))?.blob())?.size ?? 0,
        })),
      );
    },
    async clear() {
      await caches.delete(CACHE_NAME);
    },
  };
}
