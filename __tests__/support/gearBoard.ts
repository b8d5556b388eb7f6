import { randomUUID } from 'node:crypto';
import type { GearPost } from '../../model/gear/gearPost';
import { setUpTestServer } from './testServer';
import type { TestUser } from './testUser';

export const NASHVILLE_HOME = {
  areaName: 'Nashville, TN',
  homeLat: 36.16,
  homeLng: -86.78,
};
export const MEMPHIS_HOME = {
  areaName: 'Memphis, TN',
  homeLat: 35.15,
  homeLng: -90.05,
};

/** Like `setUpTestServer`, and each test starts with no posts, no reports and no neighbors. */
export function setUpGearBoardServer() {
  const server = setUpTestServer();
  beforeEach(async () => {
    const { database } = server.context;
    await database.deleteFrom('gearPosts').execute();
    await database.deleteFrom('reports').execute();
    await database
      .updateTable('users')
      .set({ homeLat: null, homeLng: null })
      .execute();
  });
  return server;
}

/** Returns the body of a post in Nashville that is needed at 7 PM on the test day. */
export function buildGearPost(fields: object = {}) {
  return {
    id: randomUUID(),
    item: 'Bass amp',
    neededBy: '2027-01-08T19:00:00-06:00',
    position: { lat: 36.16272, lng: -86.78161 },
    ...fields,
  };
}

/** Creates a post and returns its id. */
export async function postGearNeed(author: TestUser, fields: object = {}) {
  const post = buildGearPost(fields);
  const { status, data } = await author.http.post('/gear-posts', post);
  if (status !== 200) {
    throw new Error(`POST /gear-posts answered ${status}: ${data.message}`);
  }
  return post.id;
}

export function sendGearReply(
  author: TestUser,
  postId: string,
  fields: object = {},
) {
  return author.http.post(`/gear-posts/${postId}/replies`, {
    id: randomUUID(),
    text: 'I have one',
    ...fields,
  });
}

export async function fetchGearPosts(user: TestUser): Promise<GearPost[]> {
  return (await user.http.get('/gear-posts')).data.posts;
}
