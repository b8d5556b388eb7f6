import type { ReactElement } from 'react';
import {
  FigureRow,
  type LabeledValueProps,
} from '../../../components/feedback/LabeledValue';
import {
  useAccount,
  useTable,
  useTables,
} from '../../../contexts/AccountContext';
import { formatCentsCompact } from '../../../formatters/money';
import { calculateFeeSplit } from '../../../model/payouts/showPayouts';
import type { Show } from '../../../model/shows/show';
import { findUserSlot } from '../../../model/shows/userShows';

interface Props {
  show: Show;
}

function formatOptionalCents(cents: number | null): string {
  return cents === null ? 'Not set' : formatCentsCompact(cents);
}

function OwnerFigures({ show }: Props): ReactElement {
  const tables = useTables('lineupMember', 'payout');
  const { bandPayCents, keptCents } = calculateFeeSplit(tables, show);
  const figures: LabeledValueProps[] = [
    { label: 'Fee', value: formatOptionalCents(show.feeCents) },
  ];
  if (bandPayCents > 0) {
    figures.push({
      label: 'Band pay',
      value: formatCentsCompact(bandPayCents),
    });
  }
  if (bandPayCents > 0 && keptCents !== null && show.status !== 'cancelled') {
    figures.push({
      label: 'You keep',
      value: formatCentsCompact(keptCents),
      color: keptCents < 0 ? 'expense' : 'income',
    });
  }
  return <FigureRow figures={figures} />;
}

function MemberFigures({ show }: Props): ReactElement {
  const { userId } = useAccount();
  const slot = findUserSlot(useTable('lineupMember'), show.id, userId);
  const leader = { label: 'Leader', value: show.ownerName };
  if (!slot) {
    return <FigureRow figures={[leader]} />;
  }
  const pay =
    slot.paymentRole === 'unpaid'
      ? 'Unpaid'
      : formatOptionalCents(slot.agreedPayCents);
  return <FigureRow figures={[{ label: 'Your pay', value: pay }, leader]} />;
}

export function ShowFigures({ show }: Props): ReactElement {
  const { userId } = useAccount();
  return show.ownerId === userId ? (
    <OwnerFigures show={show} />
  ) : (
    <MemberFigures show={show} />
  );
}
