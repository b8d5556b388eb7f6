import { useState, type ReactElement } from 'react';
import { formatFullDate } from '../../formatters/dates';
import type { IsoDate } from '../../model/common/isoDate';
import { DateTimeSheet } from './DateTimeSheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldFrameProps {
  value: IsoDate;
  onChange(value: IsoDate): void;
}

export function DateInput({ value, onChange, ...frame }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frame}
        valueText={formatFullDate(value)}
        placeholder="Choose"
        icon="calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          title={frame.label}
          mode="date"
          initialValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
