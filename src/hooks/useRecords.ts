import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/context/toast';
import type { RecordStore } from '@/storage/recordStore';

/** Each action resolves to whether it was stored. A failure has already been shown in a toast. */
export interface RecordActions<UserRecord> {
  saveRecord: (record: UserRecord) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
}

const getQueryKey = ({ name }: { name: string }): string[] => ['records', name];

/** The records of `store`, newest first. */
export function useRecords<UserRecord extends { createdAt: string }>(
  store: RecordStore<UserRecord>,
): UseQueryResult<UserRecord[]> {
  return useQuery({
    queryKey: getQueryKey(store),
    queryFn: async () => (await store.list()).sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}

export function useRecordActions<UserRecord>(store: RecordStore<UserRecord>): RecordActions<UserRecord> {
  const { t } = useTranslation();
  const client = useQueryClient();

  return useMemo(() => {
    async function completeWrite(write: Promise<void>): Promise<boolean> {
      try {
        await write;
      } catch (error) {
        console.warn(`Record write failed: store=${store.name}`, error);
        showToast({ kind: 'error', message: t('saved.writeFailed') });
        return false;
      }
      await client.invalidateQueries({ queryKey: getQueryKey(store) });
      return true;
    }
    return {
      saveRecord: (record) => completeWrite(store.save(record)),
      deleteRecord: (id) => completeWrite(store.delete(id)),
    };
  }, [client, store, t]);
}
