import { useState, type ReactElement } from 'react';
import { formatClockTime } from '../../formatters/dates';
import type { ClockTime } from '../../model/common/clockTime';
import { DateTimeSheet } from './DateTimeSheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldFrameProps {
  value: ClockTime | null;
  onChange(value: ClockTime): void;
  /** Makes the time optional. */
  onClear?(): void;
  /** Where the picker opens when `value` is null. */
  suggestedTime?: ClockTime;
}

export function TimeInput({
  value,
  onChange,
  onClear,
  suggestedTime = '20:00',
  ...frame
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frame}
        valueText={value && formatClockTime(value)}
        placeholder={onClear ? 'Optional' : 'Choose'}
        icon="clock-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          title={frame.label}
          mode="time"
          initialValue={value ?? suggestedTime}
          onSelect={onChange}
          onClear={onClear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
