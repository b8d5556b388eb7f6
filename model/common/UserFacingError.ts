/** An error whose `message` is written for the user and may be displayed unchanged. */
export class UserFacingError extends Error {}

/** Returns the text to display for `error`. */
export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Please try again.';
}
