import { z } from 'zod';

import { createRecordStore } from './recordStore';

const followedMatchSchema = z.object({
  matchId: z.string().min(1),
  notifyKickoff: z.boolean(),
  notifyGoals: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type FollowedMatch = z.infer<typeof followedMatchSchema>;

export const followedMatchStore = createRecordStore({
  name: 'followedMatches',
  schema: followedMatchSchema,
  getId: (followedMatch) => followedMatch.matchId,
});
