import { DatabaseError } from 'pg';

function getSqlState(error: unknown): string {
  return error instanceof DatabaseError ? (error.code ?? '') : '';
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === '23505';
}

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === '40P01';
}

/** Returns whether PostgreSQL refused the data itself: class 22 (value) or 23 (constraint). */
export function isDataError(error: unknown): boolean {
  return /^2[23]/.test(getSqlState(error));
}
