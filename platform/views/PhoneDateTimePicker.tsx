import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import { buildClockTime, splitClockTime } from '../../model/common/clockTime';
import { getLocalIsoDate, getLocalNoon } from '../../model/common/isoDate';
import type { DateTimePickerProps } from '../../services/device/NativeViews';

/** A time is picked on a day without a daylight-saving change, so every clock time exists. */
function convertTimeToDate(time: string): Date {
  const { hour, minute } = splitClockTime(time);
  return new Date(2025, 0, 15, hour, minute);
}

export function PhoneDateTimePicker({
  mode,
  value,
  onChange,
  colorScheme,
}: DateTimePickerProps): ReactElement {
  const handleDateChange = (date: Date): void =>
    onChange(
      mode === 'date'
        ? getLocalIsoDate(date)
        : buildClockTime(date.getHours(), date.getMinutes()),
    );

  return (
    <DatePicker
      mode={mode}
      date={mode === 'date' ? getLocalNoon(value) : convertTimeToDate(value)}
      onDateChange={handleDateChange}
      theme={colorScheme}
    />
  );
}
