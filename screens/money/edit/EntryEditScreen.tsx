import type { ReactElement } from 'react';
import { DateInput } from '../../../components/inputs/DateInput';
import { DirectoryField } from '../../../components/inputs/DirectoryField';
import { AmountField } from '../../../components/inputs/NumberField';
import {
  buildOptions,
  OptionField,
  OptionGrid,
} from '../../../components/inputs/OptionGrid';
import { TextField } from '../../../components/inputs/TextField';
import { RecordEditorScreen } from '../../../components/layout/RecordEditorScreen';
import { useRecordEditor } from '../../../contexts/editing/useRecordEditor';
import { useToday } from '../../../contexts/useNow';
import { CATEGORY_LABELS, KIND_LABELS } from '../../../formatters/categories';
import {
  CATEGORIES_BY_KIND,
  type MoneyEntryFields,
} from '../../../model/money/moneyEntry';
import { isGeneratedEntryId } from '../../../model/settlement/generatedIds';
import type { ScreenProps } from '../../../navigation/routes';
import { PaymentStatusField } from '../../payouts/PaymentStatusField';
import { ReceiptField } from '../../receipts/ReceiptField';
import { ShowLinkField } from './ShowLinkField';
import { useAutoCategory } from './useAutoCategory';

const KIND_OPTIONS = buildOptions(['income', 'expense'], KIND_LABELS);

const EMPTY_ENTRY: Omit<MoneyEntryFields, 'date'> = {
  kind: 'income',
  amountCents: NaN,
  category: 'other_income',
  autoCategorized: true,
  note: '',
  showId: null,
  venueId: null,
  venueName: null,
  isAwaitingPayment: false,
  payeeName: null,
  travelType: null,
  miles: null,
  receiptId: null,
  importId: null,
};

export function EntryEditScreen({
  route,
}: ScreenProps<'EntryEdit'>): ReactElement {
  const { entryId, initialFields } = route.params;
  const editor = useRecordEditor({
    type: 'moneyEntry',
    recordId: entryId,
    defaults: {
      ...EMPTY_ENTRY,
      date: useToday(),
      ...(initialFields?.showId && { category: 'show' }),
      ...initialFields,
    },
  });
  const { values, errors, setFields, bindField } = editor;
  const setCategoryInputs = useAutoCategory(editor);
  const countsTowardPay =
    values.showId !== null &&
    values.category === 'show' &&
    !isGeneratedEntryId(editor.id);

  return (
    <RecordEditorScreen
      editor={editor}
      recordName="Entry"
      deletionMessage="It leaves your totals on every device."
    >
      <OptionGrid
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={kind => setCategoryInputs({ kind })}
      />
      <AmountField
        label="Amount"
        value={values.amountCents}
        error={errors.amountCents}
        onChange={amountCents => setFields({ amountCents: amountCents ?? NaN })}
      />
      <TextField
        label="Note"
        placeholder={values.kind === 'income' ? 'Tip jar' : 'Guitar strings'}
        {...bindField('note')}
        onChange={note => setCategoryInputs({ note })}
      />
      <OptionField
        label="Category"
        hint={
          values.autoCategorized
            ? 'Picked from your note. Tap another to change it.'
            : undefined
        }
        options={buildOptions(CATEGORIES_BY_KIND[values.kind], CATEGORY_LABELS)}
        {...bindField('category')}
        onChange={category => setFields({ category, autoCategorized: false })}
      />
      <PaymentStatusField editor={editor} />
      <DateInput label="Date" {...bindField('date')} />
      <ShowLinkField
        value={values.showId}
        entryDate={values.date}
        hint={
          countsTowardPay
            ? 'Counts toward your pay for this show, so it isn’t added twice.'
            : undefined
        }
        onChange={showId => setCategoryInputs({ showId })}
      />
      {values.showId === null && (
        <DirectoryField
          type="venue"
          label="Venue"
          retainedName={values.venueName}
          {...bindField('venueId')}
        />
      )}
      <ReceiptField editor={editor} />
    </RecordEditorScreen>
  );
}
