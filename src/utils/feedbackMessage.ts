export const MAX_FEEDBACK_LENGTH = 2000;

/** Counts what is sent, in Unicode code points, as the server does. An emoji such as ⚽ or 🥅 is one. */
export function countFeedbackCharacters(draft: string): number {
  return [...draft.trim()].length;
}

export function validateFeedback(draft: string): 'empty' | 'tooLong' | undefined {
  const characterCount = countFeedbackCharacters(draft);
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_FEEDBACK_LENGTH ? 'tooLong' : undefined;
}
