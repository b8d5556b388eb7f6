import type { User } from '../account/user';

/** What any signed-in user may see of another. It is synced to the users that they are connected with. */
export type Musician = Pick<User, 'id' | 'name' | 'instruments' | 'areaName'>;

export function buildMusician({
  id,
  name,
  instruments,
  areaName,
}: User): Musician {
  return { id, name, instruments, areaName };
}
