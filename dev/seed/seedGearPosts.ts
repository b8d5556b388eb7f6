import { randomUUID } from 'node:crypto';
import type { Coordinates } from '../../model/common/coordinates';
import { addDaysToIsoDate } from '../../model/common/isoDate';
import { getZonedInstant } from '../../model/common/zonedTime';
import {
  addGearReply,
  createGearPost,
  resolveGearPost,
} from '../../server/gear/gearPostWrites';
import { runTransaction } from '../../server/sync/runTransaction';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

interface SeedPost {
  role: SeedRole;
  item: string;
  leadDayCount: number;
  position: Coordinates;
  replies: { role: SeedRole; text: string }[];
  isResolved?: boolean;
}

const POSTS: SeedPost[] = [
  {
    role: 'bassist',
    item: 'Bass amp, 200 W or more',
    leadDayCount: 1,
    position: { lat: 36.16, lng: -86.78 },
    replies: [
      { role: 'soloist', text: 'I have a 500 W combo you can borrow.' },
      { role: 'bassist', text: 'Lifesaver. Could I grab it around 4?' },
    ],
  },
  {
    role: 'drummer',
    item: 'Hi-hat clutch',
    leadDayCount: 3,
    position: { lat: 36.19, lng: -86.61 },
    replies: [],
  },
  {
    role: 'leader',
    item: 'Sustain pedal',
    leadDayCount: 6,
    position: { lat: 36.07, lng: -86.93 },
    replies: [
      { role: 'drummer', text: 'There’s a spare at our rehearsal room.' },
    ],
  },
  {
    role: 'soloist',
    item: 'Two speaker stands',
    leadDayCount: 2,
    position: { lat: 36.18, lng: -86.74 },
    replies: [{ role: 'drummer', text: 'Mine are free all week.' }],
    isResolved: true,
  },
];

export async function seedGearPosts({
  server,
  today,
  timeZone,
  userIds,
}: SeedContext): Promise<void> {
  for (const {
    role,
    item,
    leadDayCount,
    position,
    replies,
    isResolved,
  } of POSTS) {
    const postId = randomUUID();
    const authorId = userIds[role];
    const neededBy = new Date(
      getZonedInstant(addDaysToIsoDate(today, leadDayCount), '18:00', timeZone),
    ).toISOString();
    await runTransaction(server, authorId, transaction =>
      createGearPost(transaction, authorId, postId, {
        item,
        neededBy,
        position,
      }),
    );
    for (const reply of replies) {
      const replierId = userIds[reply.role];
      await runTransaction(server, replierId, transaction =>
        addGearReply(transaction, replierId, {
          id: randomUUID(),
          postId,
          text: reply.text,
        }),
      );
    }
    if (isResolved) {
      await runTransaction(server, authorId, transaction =>
        resolveGearPost(transaction, authorId, postId),
      );
    }
  }
}
