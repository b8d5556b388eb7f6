import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import {
  IconButton,
  OutlinedIconButton,
} from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { VirtualList } from '../../components/lists/VirtualList';
import { useTables } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import {
  formatPaymentDate,
  INVOICE_STATE_LABELS,
} from '../../formatters/invoices';
import { formatCents, formatCentsCompact } from '../../formatters/money';
import { joinDetails } from '../../formatters/text';
import {
  listInvoiceSummaries,
  searchInvoices,
  sumBalances,
  type InvoiceSummary,
} from '../../model/invoices/invoiceSummaries';
import type { ScreenProps } from '../../navigation/routes';
import { INVOICE_STATE_ICONS } from './invoiceStateIcons';
import { NewInvoiceModal } from './NewInvoiceModal';

function InvoiceRow({ summary }: { summary: InvoiceSummary }): ReactElement {
  const navigation = useNavigation();
  const { id, showId, number, state, totalCents, balanceCents } = summary;
  return (
    <ListRow
      {...INVOICE_STATE_ICONS[state]}
      title={summary.showName}
      subtitle={joinDetails(number && `#${number}`, formatPaymentDate(summary))}
      warning={summary.isShowCancelled ? 'Show cancelled' : undefined}
      accessibilityHint={INVOICE_STATE_LABELS[state]}
      value={formatCentsCompact(state === 'paid' ? totalCents : balanceCents)}
      onPress={() => navigation.navigate('Invoice', { showId, invoiceId: id })}
    />
  );
}

export function InvoicesScreen({
  navigation,
}: ScreenProps<'Invoices'>): ReactElement {
  const tables = useTables('invoice', 'show', 'moneyEntry');
  const today = useToday();
  const [query, setQuery] = useState('');
  const [isChoosingShow, setIsChoosingShow] = useState(false);
  const summaries = useMemo(
    () => listInvoiceSummaries(tables, today),
    [tables, today],
  );
  const matches = useMemo(
    () => searchInvoices(summaries, query),
    [summaries, query],
  );
  const unpaidCents = sumBalances(summaries, ['sent', 'overdue']);
  const overdueCents = sumBalances(summaries, ['overdue']);

  return (
    <Screen>
      <HeaderPanel
        title="Invoices"
        right={
          <IconButton
            icon="cog-outline"
            label="Invoice settings"
            onPress={() => navigation.navigate('InvoiceSettings')}
          />
        }
      >
        <ListToolbar
          searchLabel="Search invoices"
          query={query}
          onQueryChange={setQuery}
        >
          <OutlinedIconButton
            icon="plus"
            label="New invoice"
            variant="primary"
            onPress={() => setIsChoosingShow(true)}
          />
        </ListToolbar>
        {summaries.length > 0 && (
          <FigureRow
            figures={[
              { label: 'Unpaid', value: formatCents(unpaidCents) },
              {
                label: 'Overdue',
                value: formatCents(overdueCents),
                color: overdueCents > 0 ? 'warning' : undefined,
              },
            ]}
          />
        )}
      </HeaderPanel>
      <VirtualList
        items={matches}
        renderItem={summary => <InvoiceRow summary={summary} />}
        getSectionTitle={({ state }) => INVOICE_STATE_LABELS[state]}
        empty={
          summaries.length > 0 ? (
            <EmptyState
              icon="magnify"
              title="No invoices match"
              message="Try a number, a show or a client."
            />
          ) : (
            <EmptyState
              icon="file-document-outline"
              title="No invoices yet"
              message="Tap + and choose one of your shows."
            />
          )
        }
      />
      {isChoosingShow && (
        <NewInvoiceModal onClose={() => setIsChoosingShow(false)} />
      )}
    </Screen>
  );
}
