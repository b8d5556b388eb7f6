import type { ReactElement } from 'react';
import { DateInput } from '../../components/inputs/DateInput';
import { AmountField } from '../../components/inputs/NumberField';
import { OptionField } from '../../components/inputs/OptionGrid';
import { TextField } from '../../components/inputs/TextField';
import { RecordEditorScreen } from '../../components/layout/RecordEditorScreen';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { useToday } from '../../contexts/useNow';
import type { ScreenProps } from '../../navigation/routes';

export function TaxPaymentEditScreen({
  route,
}: ScreenProps<'TaxPaymentEdit'>): ReactElement {
  const { year, paymentId } = route.params;
  const editor = useRecordEditor({
    type: 'taxPayment',
    recordId: paymentId,
    defaults: { taxYear: year, date: useToday(), amountCents: NaN, note: '' },
  });
  const yearOptions = [year - 1, year, year + 1].map(value => ({
    value,
    label: String(value),
  }));

  return (
    <RecordEditorScreen
      editor={editor}
      recordName="Payment"
      deletionMessage="It goes back into what’s left to pay."
    >
      <AmountField
        label="Amount"
        hint="Estimated tax you sent the IRS. It isn’t an expense."
        {...editor.bindField('amountCents')}
        onChange={cents => editor.setFields({ amountCents: cents ?? NaN })}
      />
      <DateInput label="Date paid" {...editor.bindField('date')} />
      <OptionField
        label="For tax year"
        hint="A payment in January is usually for the year before."
        options={yearOptions}
        {...editor.bindField('taxYear')}
      />
      <TextField
        label="Note"
        placeholder="Confirmation number"
        {...editor.bindField('note')}
      />
    </RecordEditorScreen>
  );
}
