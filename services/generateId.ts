import uuid from 'react-native-uuid';

/** Returns a random UUID for a record or mutation. It uses Math.random, so it is not a secret. */
export function generateId(): string {
  return uuid.v4();
}
