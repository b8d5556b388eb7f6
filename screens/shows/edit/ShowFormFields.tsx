import type { ReactElement, ReactNode } from 'react';
import { DateInput } from '../../../components/inputs/DateInput';
import { DirectoryField } from '../../../components/inputs/DirectoryField';
import { AmountField } from '../../../components/inputs/NumberField';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import {
  MultilineTextField,
  TextField,
} from '../../../components/inputs/TextField';
import { TimeInput } from '../../../components/inputs/TimeInput';
import { Columns } from '../../../components/layout/Columns';
import type { RecordEditor } from '../../../contexts/editing/useRecordEditor';
import { SHOW_STATUS_LABELS } from '../../../formatters/shows';
import {
  buildClockTime,
  splitClockTime,
  type ClockTime,
} from '../../../model/common/clockTime';
import { SHOW_STATUSES } from '../../../model/shows/show';
import { TimeZoneField } from './TimeZoneField';
import { UnnotifiedPlayersWarning } from './UnnotifiedPlayersWarning';

const STATUS_OPTIONS = buildOptions(SHOW_STATUSES, SHOW_STATUS_LABELS);

const BOOKED_FEE_HINT =
  'This fee is already in Money. A raise becomes an amount owed to you. To correct what you received, edit its entry.';

function suggestSetEnd(setStart: ClockTime): ClockTime {
  const { hour, minute } = splitClockTime(setStart);
  return buildClockTime((hour + 3) % 24, minute);
}

interface Props {
  editor: RecordEditor<'show'>;
  /** The name of a venue that is created when the show is saved. */
  newVenueName?: string;
  /** Displayed below the fee. */
  children: ReactNode;
}

export function ShowFormFields({
  editor,
  newVenueName,
  children,
}: Props): ReactElement {
  const { record, values, bindField, setFields } = editor;
  const isFeeBooked = record !== undefined && record.feeInstallments.length > 0;
  return (
    <>
      <TextField label="Title" placeholder="Optional" {...bindField('title')} />
      <DirectoryField
        type="venue"
        label="Venue"
        retainedName={record?.venueName ?? newVenueName}
        {...bindField('venueId')}
      />
      <DateInput label="Date" {...bindField('date')} />
      <Columns>
        <TimeInput label="Set start" {...bindField('setStart')} />
        <TimeInput
          label="Set end"
          suggestedTime={suggestSetEnd(values.setStart)}
          onClear={() => setFields({ setEnd: null })}
          {...bindField('setEnd')}
        />
      </Columns>
      {record && <UnnotifiedPlayersWarning show={record} draft={values} />}
      <AmountField
        label="Agreed fee"
        placeholder="Optional"
        hint={isFeeBooked ? BOOKED_FEE_HINT : undefined}
        {...bindField('feeCents')}
      />
      {children}
      <DirectoryField
        type="contact"
        label="Client"
        hint="Who pays, if it isn’t the venue."
        retainedName={record?.clientName}
        {...bindField('clientContactId')}
      />
      <OptionField
        label="Status"
        options={STATUS_OPTIONS}
        columnCount={2}
        {...bindField('status')}
      />
      <TimeZoneField {...bindField('timeZone')} />
      <MultilineTextField
        label="Notes"
        hint="Only you see these."
        {...bindField('notes')}
      />
    </>
  );
}
