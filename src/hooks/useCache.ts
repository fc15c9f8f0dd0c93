import { useQuery, useQueryClient } from '@tanstack/react-query';

import { SERVER_QUERY_KEY } from '@/api/cachedQuery';

import { useDataSource } from './useDataSource';

export { MAX_CACHE_BYTES } from '@/storage/fileCache';

interface CacheControls {
  byteCount: number | undefined;
  measureCache: () => Promise<unknown>;
  /** Deletes the downloaded data. User records, preferences and the entitlement are stored elsewhere. */
  clearCache: () => Promise<void>;
}

export function useCache(): CacheControls {
  const client = useQueryClient();
  const { cache } = useDataSource();
  const { data: byteCount, refetch } = useQuery({
    queryKey: ['cacheSize'],
    queryFn: () => cache.getByteCount(),
    networkMode: 'always',
  });

  return {
    byteCount,
    measureCache: refetch,
    async clearCache() {
      await cache.clear();
      client.removeQueries({ queryKey: [SERVER_QUERY_KEY], type: 'inactive' });
      await refetch();
    },
  };
}
