import type { ListRowProps } from '../../components/lists/ListRow';
import type { RosterMember } from '../../contexts/lineup/useRoster';
import {
  formatAgreedPay,
  MEMBER_STATUS_LABELS,
  type MemberStatus,
} from '../../formatters/lineup';
import { formatInstrument, joinDetails } from '../../formatters/text';

type RowIcon = Pick<ListRowProps, 'icon' | 'iconColor'>;
type RowContent = RowIcon & Pick<ListRowProps, 'title' | 'subtitle' | 'value'>;

export const STATUS_ICONS: Record<MemberStatus, RowIcon> = {
  invited: { icon: 'clock-outline', iconColor: 'warning' },
  requested: { icon: 'help-circle-outline', iconColor: 'warning' },
  confirmed: { icon: 'check-circle-outline', iconColor: 'income' },
  accepted: { icon: 'check-circle-outline', iconColor: 'income' },
  declined: { icon: 'close-circle-outline', iconColor: 'danger' },
  removed: { icon: 'minus-circle-outline', iconColor: 'textSecondary' },
};

/** Returns the row of a lineup slot or a band member. */
export function describeMemberRow(member: RosterMember): RowContent {
  return {
    ...STATUS_ICONS[member.status],
    title: member.name,
    subtitle: joinDetails(
      formatInstrument(member.instrument),
      MEMBER_STATUS_LABELS[member.status],
    ),
    value: formatAgreedPay(member),
  };
}

export function describeLeaderRow(name: string): RowContent {
  return { icon: 'star-circle-outline', title: name, subtitle: 'Leader' };
}
