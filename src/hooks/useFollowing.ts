import type { UseQueryResult } from '@tanstack/react-query';

import { followedMatchStore, type FollowedMatch } from '@/storage/followedMatches';

import { useNotificationPermission } from './useNotificationPermission';
import { useRecordActions, useRecords } from './useRecords';

export type { FollowedMatch };

/** Each action resolves to whether it was stored. */
interface FollowActions {
  /** Asks for permission to notify, unless `hasAlerts` is false. */
  followMatch: (matchId: string, options?: { hasAlerts: boolean }) => Promise<boolean>;
  unfollowMatch: (matchId: string) => Promise<boolean>;
  saveFollowedMatch: (followedMatch: FollowedMatch) => Promise<boolean>;
}

export function useFollowedMatches(): UseQueryResult<FollowedMatch[]> {
  return useRecords(followedMatchStore);
}

export function useIsFollowed(matchId: string): boolean {
  return useFollowedMatches().data?.some((followedMatch) => followedMatch.matchId === matchId) ?? false;
}

export function useFollowActions(): FollowActions {
  const { saveRecord, deleteRecord } = useRecordActions(followedMatchStore);
  const { requestPermission } = useNotificationPermission();

  return {
    async followMatch(matchId, { hasAlerts } = { hasAlerts: true }) {
      const createdAt = new Date().toISOString();
      const isSaved = await saveRecord({ matchId, notifyKickoff: true, notifyGoals: true, createdAt });
      if (isSaved && hasAlerts) await requestPermission();
      return isSaved;
    },
    unfollowMatch: deleteRecord,
    saveFollowedMatch: saveRecord,
  };
}
