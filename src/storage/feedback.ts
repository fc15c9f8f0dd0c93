import { z } from 'zod';

import { createRecordStore } from './recordStore';

const feedbackSchema = z.object({
  id: z.uuid(),
  message: z.string(),
  appVersion: z.string(),
  createdAt: z.iso.datetime(),
  sentState: z.enum(['pending', 'sent', 'failed']),
});

export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackStore = createRecordStore({
  name: 'feedback',
  schema: feedbackSchema,
  getId: (feedback) => feedback.id,
});
