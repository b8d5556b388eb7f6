import type { z } from 'zod';

/** A refusal, sent as `{code, message}`. The app displays `message` to the user. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Returns the answer to an unexpected failure, whose own message must not reach a client. */
export function createInternalError(): HttpError {
  return new HttpError(
    500,
    'internal',
    'Gigtill had a problem. Please try again.',
  );
}

/** Returns `input` parsed by `schema`, or throws a 400 that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpError(
      400,
      'invalid',
      `${path.join('.') || 'body'}: ${message}`,
    );
  }
  return result.data;
}
