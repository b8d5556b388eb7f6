import type { ReactElement } from 'react';
import { DateInput } from '../../../components/inputs/DateInput';
import { DirectoryField } from '../../../components/inputs/DirectoryField';
import { MilesField } from '../../../components/inputs/MilesField';
import { AmountField } from '../../../components/inputs/NumberField';
import {
  buildOptions,
  OptionGrid,
} from '../../../components/inputs/OptionGrid';
import { TextField } from '../../../components/inputs/TextField';
import { RecordEditorScreen } from '../../../components/layout/RecordEditorScreen';
import { KIND_LABELS } from '../../../formatters/categories';
import { describeMileage } from '../../../formatters/mileage';
import { isGeneratedEntryId } from '../../../model/settlement/generatedIds';
import type { ScreenProps } from '../../../navigation/routes';
import { PaymentStatusField } from '../../payouts/PaymentStatusField';
import { ReceiptField } from '../../receipts/ReceiptField';
import { CategoryFields } from './CategoryFields';
import { ShowLinkField } from './ShowLinkField';
import { useEntryEditor, type EntryMode } from './useEntryEditor';

const MODE_OPTIONS = buildOptions<EntryMode>(['income', 'expense', 'miles'], {
  ...KIND_LABELS,
  miles: 'Miles',
});

const NOTE_PLACEHOLDERS: Record<EntryMode, string> = {
  income: 'Tip jar',
  expense: 'Guitar strings',
  miles: 'Drive to rehearsal',
};

export function EntryEditScreen({
  route,
}: ScreenProps<'EntryEdit'>): ReactElement {
  const editor = useEntryEditor(route.params);
  const { values, mode, setFields, bindField } = editor;
  const countsTowardPay =
    values.showId !== null &&
    values.category === 'show' &&
    !isGeneratedEntryId(editor.id);

  return (
    <RecordEditorScreen<'moneyEntry'>
      editor={editor}
      recordName="Entry"
      deletionMessage="It leaves your totals on every device."
    >
      <OptionGrid
        options={MODE_OPTIONS}
        value={mode}
        onChange={editor.setMode}
      />
      {mode === 'miles' ? (
        <MilesField
          label="Miles driven"
          hint={describeMileage(values.miles, values.date)}
          {...bindField('miles')}
          onChange={miles => setFields({ miles: miles ?? NaN })}
        />
      ) : (
        <AmountField
          label="Amount"
          {...bindField('amountCents')}
          onChange={cents => setFields({ amountCents: cents ?? NaN })}
        />
      )}
      <TextField
        label="Note"
        placeholder={NOTE_PLACEHOLDERS[mode]}
        {...bindField('note')}
        onChange={editor.setNote}
      />
      {mode !== 'miles' && <CategoryFields editor={editor} />}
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
        onChange={editor.setShowId}
      />
      {values.showId === null && (
        <DirectoryField
          type="venue"
          label="Venue"
          retainedName={values.venueName}
          {...bindField('venueId')}
          onChange={editor.setVenueId}
        />
      )}
      <ReceiptField editor={editor} />
    </RecordEditorScreen>
  );
}
