import type { IconName } from '../../components/Icon';
import {
  getFillStatus,
  type FillAnswer,
  type FillRequest,
  type FillStatus,
} from '../../model/fill/fillRequest';
import type { ColorName } from '../../theme/themes';

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const STATUS_APPEARANCES: Record<
  FillStatus | FillAnswer,
  StatusAppearance
> = {
  open: { label: 'Open', icon: 'bullhorn-outline', color: 'warning' },
  filled: { label: 'Filled', icon: 'account-check-outline', color: 'accent' },
  cancelled: { label: 'Cancelled', icon: 'cancel', color: 'textSecondary' },
  expired: {
    label: 'Expired',
    icon: 'timer-off-outline',
    color: 'textSecondary',
  },
  accept: { label: 'Accepted', icon: 'check-circle-outline', color: 'income' },
  decline: {
    label: 'Declined',
    icon: 'close-circle-outline',
    color: 'textSecondary',
  },
};

/** A recipient's own answer comes before the request's status. */
export function getStatusAppearance(
  request: FillRequest,
  now: number,
): StatusAppearance {
  const answer = request.role === 'recipient' ? request.answer : null;
  return STATUS_APPEARANCES[answer ?? getFillStatus(request, now)];
}
