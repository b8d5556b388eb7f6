import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { formatCents } from '../../formatters/money';
import type { PayoutStatus } from '../../model/lineup/payout';
import { sumAmounts } from '../../model/money/amounts';
import type { ColorName } from '../../theme/themes';

interface BalanceItem {
  id: string;
  status: PayoutStatus;
  amountCents: number;
}

interface Props<Item> {
  title: string;
  totalColor: ColorName;
  unpaidItems: readonly Item[];
  paidItems: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Displayed when `unpaidItems` is empty. */
  empty: ReactNode;
  footer?: ReactNode;
}

/** The layout of both lists across shows: the unpaid total, the unpaid items, then the paid ones. */
export function BalanceScreen<Item extends BalanceItem>({
  title,
  totalColor,
  unpaidItems,
  paidItems,
  renderItem,
  empty,
  footer,
}: Props<Item>): ReactElement {
  const items = useMemo(
    () => [...unpaidItems, ...paidItems],
    [unpaidItems, paidItems],
  );
  const isSettled = unpaidItems.length === 0;
  return (
    <Screen>
      <HeaderPanel title={title}>
        <FigureRow
          figures={[
            {
              label: 'Total',
              value: formatCents(sumAmounts(unpaidItems)),
              color: isSettled ? 'textPrimary' : totalColor,
            },
          ]}
        />
      </HeaderPanel>
      <VirtualList
        items={items}
        renderItem={renderItem}
        getSectionTitle={item =>
          item.status === 'paid' ? 'Past payouts' : 'Not paid yet'
        }
        header={isSettled && empty}
      />
      <SyncStatusIndicator />
      {footer}
    </Screen>
  );
}
