import { z } from 'zod';
import { roundHomeCoordinate, type Coordinates } from '../common/coordinates';
import {
  createTextSchema,
  isoDateTimeSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/fieldSchemas';
import { DAY_MS, HOUR_MS } from '../common/isoDate';

export const GEAR_RADIUS_KM = 25;
export const MAX_ITEM_LENGTH = 80;
export const MAX_REPLY_LENGTH = 500;
const MAX_LEAD_DAY_COUNT = 30;

export interface GearPostFields {
  item: string;
  /** ISO 8601 instant. */
  neededBy: string;
  position: Coordinates;
}

/** Returns the rules of a post that is created at `now`. */
export function createGearPostSchema(now: number): z.ZodType<GearPostFields> {
  return z.object({
    item: createTextSchema(MAX_ITEM_LENGTH).min(1, 'Say what you need.'),
    neededBy: isoDateTimeSchema
      .transform(Date.parse)
      .pipe(
        z
          .number()
          .gt(now, 'Choose a time that hasn’t passed.')
          .max(
            now + MAX_LEAD_DAY_COUNT * DAY_MS,
            `Choose a time in the next ${MAX_LEAD_DAY_COUNT} days.`,
          ),
      )
      .transform(instant => new Date(instant).toISOString()),
    // A post is often made at home, so it is stored no more precisely than a home.
    position: z.object(
      {
        lat: latitudeSchema.overwrite(roundHomeCoordinate),
        lng: longitudeSchema.overwrite(roundHomeCoordinate),
      },
      'Say where you need it.',
    ),
  });
}

/** Returns the first full hour that is at least three hours after `now`. */
export function getDefaultDeadline(now: number): string {
  return new Date((Math.ceil(now / HOUR_MS) + 3) * HOUR_MS).toISOString();
}

export const gearReplySchema = z.object({
  text: createTextSchema(MAX_REPLY_LENGTH).min(1, 'Write a reply.'),
});

export interface GearReply {
  id: string;
  postId: string;
  authorId: string;
  authorName: string;
  text: string;
  /** ISO 8601 instant. */
  createdAt: string;
}

export type NewGearReply = Pick<GearReply, 'id' | 'postId' | 'text'>;

export type GearPostStatus = 'open' | 'resolved' | 'expired';

/** A post as a user sees it. Its `position` is rounded to about 5 km. */
export interface GearPost extends GearPostFields {
  id: string;
  authorId: string;
  authorName: string;
  areaName: string;
  status: GearPostStatus;
  replies: GearReply[];
}

export function getGearPostStatus(
  { isResolved, neededBy }: { isResolved: boolean; neededBy: string },
  now: number,
): GearPostStatus {
  if (isResolved) {
    return 'resolved';
  }
  return Date.parse(neededBy) > now ? 'open' : 'expired';
}
