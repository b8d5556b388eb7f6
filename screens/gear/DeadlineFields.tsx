import type { ReactElement } from 'react';
import { DateInput } from '../../components/inputs/DateInput';
import { TimeInput } from '../../components/inputs/TimeInput';
import { useServices } from '../../contexts/AppContext';
import type { FieldBinding } from '../../contexts/editing/useDraft';
import type { ClockTime } from '../../model/common/clockTime';
import type { IsoDate } from '../../model/common/isoDate';
import {
  getZonedClockTime,
  getZonedInstant,
  getZonedIsoDate,
} from '../../model/common/zonedTime';

/** Edits an ISO 8601 instant as a date and a time in the device's time zone. */
export function DeadlineFields({
  value,
  onChange,
  error,
}: FieldBinding<string>): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const date = getZonedIsoDate(Date.parse(value), timeZone);
  const time = getZonedClockTime(Date.parse(value), timeZone);
  const setDeadline = (newDate: IsoDate, newTime: ClockTime): void =>
    onChange(
      new Date(getZonedInstant(newDate, newTime, timeZone)).toISOString(),
    );

  return (
    <>
      <DateInput
        label="Needed by"
        value={date}
        onChange={newDate => setDeadline(newDate, time)}
      />
      <TimeInput
        label="Time"
        value={time}
        error={error}
        onChange={newTime => setDeadline(date, newTime)}
      />
    </>
  );
}
