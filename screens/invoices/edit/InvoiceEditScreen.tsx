import type { ReactElement } from 'react';
import { LabeledValue } from '../../../components/feedback/LabeledValue';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { DateInput } from '../../../components/inputs/DateInput';
import {
  MultilineTextField,
  TextField,
} from '../../../components/inputs/TextField';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { SaveBar } from '../../../components/layout/SaveBar';
import { useTables } from '../../../contexts/AccountContext';
import { useRecordEditor } from '../../../contexts/editing/useRecordEditor';
import { useToday } from '../../../contexts/useNow';
import { formatCents } from '../../../formatters/money';
import { buildInvoiceDraft } from '../../../model/invoices/buildInvoiceDraft';
import { sumAmounts } from '../../../model/money/amounts';
import type { Show } from '../../../model/shows/show';
import type { ScreenProps } from '../../../navigation/routes';
import { useOwnShow } from '../useOwnShow';
import { InvoiceLinesField } from './InvoiceLinesField';

interface Props {
  show: Show;
  invoiceId: string | undefined;
}

function InvoiceForm({ show, invoiceId }: Props): ReactElement {
  const tables = useTables('contact', 'venue');
  const today = useToday();
  const editor = useRecordEditor({
    type: 'invoice',
    recordId: invoiceId,
    defaults: buildInvoiceDraft(show, tables, today),
  });
  const totalCents = sumAmounts(
    editor.values.lines.filter(line => !Number.isNaN(line.amountCents)),
  );
  return (
    <EditorScreen
      title="Edit Invoice"
      hasErrors={editor.hasErrors}
      footer={<SaveBar onSave={editor.saveAndLeave} />}
    >
      {editor.values.status === 'sent' && (
        <StatusMessage
          tone="info"
          title="Already sent"
          detail="It keeps its number. Share it again after you save."
        />
      )}
      <TextField
        label="Bill to"
        placeholder="Client or venue"
        autoCapitalize="words"
        {...editor.bindField('billToName')}
      />
      <MultilineTextField
        label="Their address and contact"
        {...editor.bindField('billToDetails')}
      />
      <InvoiceLinesField
        {...editor.bindField('lines')}
        onChange={lines =>
          editor.setFields({ lines, showFeeCents: show.feeCents })
        }
      />
      <LabeledValue
        label="Total before deposits"
        value={formatCents(totalCents)}
        size="large"
      />
      <DateInput label="Due date" {...editor.bindField('dueDate')} />
      <MultilineTextField
        label="Note on the invoice"
        placeholder="PO number, terms, a thank-you"
        {...editor.bindField('note')}
      />
    </EditorScreen>
  );
}

export function InvoiceEditScreen({
  route,
}: ScreenProps<'InvoiceEdit'>): ReactElement {
  const show = useOwnShow(route.params.showId);
  return show ? (
    <InvoiceForm show={show} invoiceId={route.params.invoiceId} />
  ) : (
    <MissingRecordScreen title="Invoice" />
  );
}
