import type { Change } from '../sync/change';

/** Returns whether an expired subscription blocks `change`. Marking read and blocking stay available. */
export function isSubscriptionRequired({ type }: Change): boolean {
  return type !== 'notification' && type !== 'readMarker' && type !== 'block';
}
