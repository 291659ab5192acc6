export const OFFLINE_MESSAGE = 'Needs a connection';

/** Returns the user-facing sentence for an axios error. `subject` is, for example, "Place search". */
export function describeRequestError(error, subject) {
  if (error.code === 'ETIMEDOUT') return `${subject} took too long.`;
  if (error.response?.status === 429) return `${subject} is busy. Try again in a minute.`;
  return `${subject} isn't available right now.`;
}
