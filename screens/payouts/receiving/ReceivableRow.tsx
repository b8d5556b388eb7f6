import type { ReactElement } from 'react';
import { Stack } from '../../../components/layout/containers';
import { ExpandableRow } from '../../../components/lists/ExpandableRow';
import { Body, Caption } from '../../../components/text';
import { useAccount, useTables } from '../../../contexts/AccountContext';
import { useToday } from '../../../contexts/useNow';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { formatCents } from '../../../formatters/money';
import { describePayout, formatBalanceDate } from '../../../formatters/payouts';
import { joinDetails } from '../../../formatters/text';
import { buildEntryPaidChanges } from '../../../model/payouts/buildFeePaidChanges';
import type { Receivable } from '../../../model/payouts/receivables';
import { MarkPaidButton } from '../MarkPaidButton';
import { OpenShowButton } from '../OpenShowButton';
import { PassedOnPayNote } from '../PassedOnPayNote';
import { STATUS_APPEARANCES } from '../statusAppearances';
import { MarkReceivedButton } from './MarkReceivedButton';

interface Props {
  receivable: Receivable;
}

function ReceivableDetails({ receivable }: Props): ReactElement | undefined {
  const { id, source, showId, amountCents } = receivable;
  const { userId } = useAccount();
  const saveChanges = useSaveChanges();
  const tables = useTables('show', 'payout', 'invoice', 'moneyEntry');

  switch (source) {
    case 'payout': {
      const payout = tables.payout.getById(id);
      return (
        payout && (
          <>
            <Body>{describePayout(payout, userId)}</Body>
            <PassedOnPayNote payout={payout} />
            {amountCents < payout.amountCents && (
              <Caption>
                You’ve already recorded{' '}
                {formatCents(payout.amountCents - amountCents)} of it for this
                show.
              </Caption>
            )}
          </>
        )
      );
    }
    case 'venuePay': {
      const show = tables.show.getById(showId);
      return (
        show && (
          <MarkReceivedButton
            show={show}
            venuePay={{ entryId: id, amountCents }}
          />
        )
      );
    }
    case 'entry': {
      const entry = tables.moneyEntry.getById(id);
      return (
        entry && (
          <MarkPaidButton
            variant="primary"
            summary="It counts as income on the date that you were paid."
            onConfirm={paidDate =>
              saveChanges(buildEntryPaidChanges(tables, entry, paidDate))
            }
          />
        )
      );
    }
  }
}

export function ReceivableRow({ receivable }: Props): ReactElement {
  const { description, payerName, date, amountCents, showId } = receivable;
  const today = useToday();
  const status = STATUS_APPEARANCES[receivable.status];
  const title = description || payerName || 'Income';
  const statusLine = joinDetails(status.label, formatBalanceDate(date, today));
  return (
    <ExpandableRow
      icon={status.icon}
      iconColor={status.color}
      title={title}
      subtitle={
        payerName && payerName !== title
          ? `${statusLine}\n${payerName}`
          : statusLine
      }
      value={formatCents(amountCents)}
    >
      <Stack>
        <ReceivableDetails receivable={receivable} />
        <OpenShowButton showId={showId} />
      </Stack>
    </ExpandableRow>
  );
}
