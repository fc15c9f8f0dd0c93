import { z } from 'zod';

import { EVENT_CATEGORIES, MAX_RANGE_MINUTE } from '@/stats';

import { createRecordStore } from './recordStore';

const minuteSchema = z.int().min(0).max(MAX_RANGE_MINUTE);

const savedComparisonSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.enum(['team', 'player']),
  leftId: z.string(),
  rightId: z.string(),
  /** The left side's match, then the right side's. */
  matchIds: z.tuple([z.string(), z.string()]),
  eventTypes: z.array(z.enum(EVENT_CATEGORIES)).min(1),
  periodStart: minuteSchema,
  periodEnd: minuteSchema,
  createdAt: z.iso.datetime(),
});

export type SavedComparison = z.infer<typeof savedComparisonSchema>;

export const savedComparisonStore = createRecordStore({
  name: 'savedComparisons',
  schema: savedComparisonSchema,
  getId: (comparison) => comparison.id,
});
