export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The sockets that receive only `notification:new`, and do not count as a live connection. */
export function getPushRoom(userId: string): string {
  return `push:${userId}`;
}

export function getSessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}
