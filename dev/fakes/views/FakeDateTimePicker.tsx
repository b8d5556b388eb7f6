import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextField } from '../../../components/inputs/TextField';
import {
  clockTimeSchema,
  isoDateSchema,
} from '../../../model/common/fieldSchemas';
import type { DateTimePickerProps } from '../../../services/device/NativeViews';

const MODES = {
  date: { label: 'YYYY-MM-DD', schema: isoDateSchema },
  time: { label: 'HH:MM', schema: clockTimeSchema },
};

const FullWidth = styled.View`
  width: 100%;
`;

/** A text field in place of the phone's wheels. Like them, it reports only valid values. */
export function FakeDateTimePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { label, schema } = MODES[mode];
  const [text, setText] = useState(value);
  const handleChange = (newText: string): void => {
    setText(newText);
    if (schema.safeParse(newText).success) {
      onChange(newText);
    }
  };
  return (
    <FullWidth>
      <TextField
        label={label}
        value={text}
        onChange={handleChange}
        error={schema.safeParse(text).error?.issues[0].message}
      />
    </FullWidth>
  );
}
