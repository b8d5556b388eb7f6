export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}
