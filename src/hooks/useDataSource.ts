import { useMemo } from 'react';

import type { DataSource } from '@/api/cachedQuery';
import { useServices } from '@/context/ServicesContext';
import { getFileCache } from '@/storage/fileCache';

import { usePreference } from './usePreference';

export function useDataSource(): DataSource {
  const { fileStore } = useServices();
  const [delaySeconds] = usePreference('tvDelaySeconds');
  return useMemo(() => ({ cache: getFileCache(fileStore), delaySeconds }), [fileStore, delaySeconds]);
}
