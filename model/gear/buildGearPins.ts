import { groupItems } from '../common/collections';
import type { MapPin } from '../common/mapRegion';
import type { GearPost } from './gearPost';

/** Returns the id of a post's pin. Rounding gives neighboring posts one position, and so one pin. */
export function getGearPinId({ position }: GearPost): string {
  return `${position.lat},${position.lng}`;
}

export function buildGearPins(posts: readonly GearPost[]): MapPin[] {
  return [...groupItems(posts, getGearPinId)].map(([id, pinPosts]) => ({
    id,
    label: pinPosts.map(post => post.item).join(', '),
    position: pinPosts[0].position,
  }));
}
