import { getHomePosition } from '../../model/account/user';
import type { Coordinates } from '../../model/common/coordinates';
import { useAccount, useRecord } from '../AccountContext';

export function useHomePosition(): Coordinates | null {
  const user = useRecord('user', useAccount().userId);
  return user ? getHomePosition(user) : null;
}
