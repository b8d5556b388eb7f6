import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FigureRow } from '../../../components/feedback/LabeledValue';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { ActionBar } from '../../../components/layout/ActionBar';
import { PaddedStack } from '../../../components/layout/containers';
import { FooterMessages } from '../../../components/layout/FooterMessages';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SummaryPanel } from '../../../components/layout/SummaryPanel';
import { Body } from '../../../components/text';
import { formatShortDate } from '../../../formatters/dates';
import { formatInvoiceTitle } from '../../../formatters/invoices';
import { formatCentsCompact } from '../../../formatters/money';
import { joinDetails } from '../../../formatters/text';
import { getShowName } from '../../../model/shows/show';
import type { ScreenProps } from '../../../navigation/routes';
import { InvoiceSections } from './InvoiceSections';
import { InvoiceStatus } from './InvoiceStatus';
import { MarkInvoicePaidButton } from './MarkInvoicePaidButton';
import { SavedInvoiceActions } from './SavedInvoiceActions';
import { useInvoiceDetails, type InvoiceDetails } from './useInvoiceDetails';
import { useInvoiceSending } from './useInvoiceSending';

interface Props {
  details: InvoiceDetails;
  onEdit(): void;
}

function InvoiceContent({ details, onEdit }: Props): ReactElement {
  const { savedInvoice, invoice, totals, show } = details;
  const { status } = invoice;
  const sending = useInvoiceSending(details);
  return (
    <Screen>
      <HeaderPanel
        title={formatInvoiceTitle(invoice)}
        right={
          status !== 'paid' && (
            <IconButton
              icon="pencil-outline"
              label="Edit invoice"
              disabled={sending.isRunning}
              onPress={onEdit}
            />
          )
        }
      />
      <ScrollContent>
        <SummaryPanel>
          <Body $align="center" numberOfLines={2}>
            {joinDetails(getShowName(show), formatShortDate(show.date))}
          </Body>
          <FigureRow
            figures={[
              { label: 'Total', value: formatCentsCompact(totals.totalCents) },
              {
                label: 'Received',
                value: formatCentsCompact(totals.receivedCents),
              },
              {
                label: 'Balance',
                value: formatCentsCompact(totals.balanceCents),
                color: totals.balanceCents > 0 ? 'warning' : 'income',
              },
            ]}
          />
        </SummaryPanel>
        <InvoiceStatus details={details} />
        <InvoiceSections details={details} />
        <PaddedStack>
          {status === 'draft' && (
            <Button
              label="Mark as sent"
              icon="send-outline"
              disabled={sending.isRunning}
              onPress={sending.markSent}
            />
          )}
          {savedInvoice && <SavedInvoiceActions invoice={savedInvoice} />}
        </PaddedStack>
      </ScrollContent>
      {sending.errorMessage !== null && (
        <FooterMessages>
          <StatusMessage
            tone="error"
            title="Couldn’t send the invoice"
            detail={sending.errorMessage}
          />
        </FooterMessages>
      )}
      <ActionBar>
        <Button
          label="Share PDF"
          variant={status === 'sent' ? 'secondary' : 'primary'}
          disabled={sending.isRunning}
          onPress={sending.sharePdf}
        />
        {savedInvoice && status === 'sent' && (
          <MarkInvoicePaidButton invoice={savedInvoice} />
        )}
      </ActionBar>
    </Screen>
  );
}

export function InvoiceScreen({
  navigation,
  route,
}: ScreenProps<'Invoice'>): ReactElement {
  const details = useInvoiceDetails(route.params);
  if (!details) {
    return <MissingRecordScreen title="Invoice" />;
  }
  const { savedInvoice, show } = details;
  const openEditor = (): void =>
    navigation.navigate('InvoiceEdit', {
      showId: show.id,
      invoiceId: savedInvoice?.id,
    });

  if (!savedInvoice && show.feeCents === null) {
    return (
      <Screen>
        <HeaderPanel title="Invoice" />
        <EmptyState
          icon="file-document-outline"
          title="This show has no fee"
          message="Enter what you’re charging to make an invoice."
        >
          <Button
            label="Write invoice"
            variant="primary"
            onPress={openEditor}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <InvoiceContent details={details} onEdit={openEditor} />;
}
