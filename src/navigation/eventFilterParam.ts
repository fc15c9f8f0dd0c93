import { z } from 'zod';

import { EVENT_CATEGORIES, GRID_CELL_COUNT, PITCH_THIRDS, type EventFilter } from '@/stats';

const zoneAreaSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('third'), third: z.enum(PITCH_THIRDS) }),
  z.object({ kind: z.literal('box') }),
  z.object({ kind: z.literal('cells'), cells: z.array(z.int().min(0).lt(GRID_CELL_COUNT)).min(1) }),
]);

const eventFilterSchema = z.object({
  teamId: z.string(),
  playerId: z.string().optional(),
  categories: z.array(z.enum(EVENT_CATEGORIES)),
  outcome: z.enum(['success', 'fail']).optional(),
  zone: z.object({ area: zoneAreaSchema, point: z.enum(['start', 'end']) }).optional(),
  passPair: z.tuple([z.string(), z.string()]).optional(),
});

/** Parses the `filter` parameter of a link. Returns undefined when `json` is not a valid filter. */
export function parseEventFilter(json: string): EventFilter | undefined {
  try {
    return eventFilterSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
