import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ChoiceModal } from '../../components/inputs/ChoiceModal';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import { formatFullDate } from '../../formatters/dates';
import { listUninvoicedShows } from '../../model/invoices/listUninvoicedShows';
import { getShowName } from '../../model/shows/show';

/** Asks which show to invoice, and opens its draft. */
export function NewInvoiceModal({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const tables = useTables('show', 'invoice');
  const today = useToday();
  const choices = useMemo(
    () =>
      listUninvoicedShows(tables, userId, today).map(show => ({
        id: show.id,
        title: getShowName(show),
        subtitle: formatFullDate(show.date),
      })),
    [tables, userId, today],
  );
  return (
    <ChoiceModal
      title="Shows"
      choices={choices}
      selectedId={null}
      onSelect={showId => showId && navigation.navigate('Invoice', { showId })}
      onClose={onClose}
    />
  );
}
