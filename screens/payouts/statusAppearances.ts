import type { IconName } from '../../components/Icon';
import type { PayoutStatus } from '../../model/lineup/payout';
import type { ColorName } from '../../theme/themes';

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

/** `planned` is the pay for a show that has not completed. */
export const STATUS_APPEARANCES: Record<
  PayoutStatus | 'planned',
  StatusAppearance
> = {
  planned: {
    label: 'Not due yet',
    icon: 'calendar-clock-outline',
    color: 'textSecondary',
  },
  owed: { label: 'Owed', icon: 'clock-outline', color: 'warning' },
  pending: { label: 'Pending', icon: 'progress-clock', color: 'accent' },
  paid: { label: 'Paid', icon: 'check-circle-outline', color: 'income' },
};
