import type { UseQueryResult } from '@tanstack/react-query';

import { savedComparisonStore, type SavedComparison } from '@/storage/savedComparisons';

import { useRecordActions, useRecords, type RecordActions } from './useRecords';

export type { SavedComparison };

export function useSavedComparisons(): UseQueryResult<SavedComparison[]> {
  return useRecords(savedComparisonStore);
}

export function useSavedComparisonActions(): RecordActions<SavedComparison> {
  return useRecordActions(savedComparisonStore);
}
