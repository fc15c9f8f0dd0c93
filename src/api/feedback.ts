import { isAxiosError } from 'axios';

import type { Feedback } from '@/storage/feedback';

import { InvalidResponseError, isFeedError } from './backoff';
import { sendRequest } from './connection';
import { createFeedback } from './generated';

/** The server accepts feedback with an empty body. Any other answer comes from something in between. */
async function assertEmptyBody(body: unknown): Promise<void> {
  if (body !== '') throw new InvalidResponseError();
}

/** Resolves to the final state of `feedback`, and rejects when it should be sent again later. */
export async function sendFeedback({ sentState, ...body }: Feedback): Promise<'sent' | 'failed'> {
  try {
    await sendRequest(() => createFeedback({ body, responseValidator: assertEmptyBody }));
    return 'sent';
  } catch (error) {
    if (isAxiosError(error) && error.response && !isFeedError(error)) return 'failed';
    throw error;
  }
}
