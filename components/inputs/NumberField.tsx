import { useState, type ReactElement } from 'react';
import { formatCents } from '../../formatters/money';
import { parseAmountCents } from '../../model/money/amounts';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  /** Null for blank text, and NaN for unreadable text, which the field's schema then reports. */
  value: number | null;
  onChange(value: number | null): void;
}

interface Conversion {
  parseText(text: string): number | null;
  formatValue(value: number): string;
}

/** A text field for a numeric value. It keeps the text as typed while that text stands for `value`. */
export function NumberField({
  value,
  onChange,
  parseText,
  formatValue,
  ...props
}: NumberFieldProps & Conversion): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent =
    typedText !== null && Object.is(parseText(typedText), value);
  const formattedValue =
    value === null || Number.isNaN(value) ? '' : formatValue(value);

  const handleChange = (text: string): void => {
    setTypedText(text);
    onChange(parseText(text));
  };
  const handleBlur = (): void => {
    if (!Number.isNaN(value)) {
      setTypedText(null);
    }
  };

  return (
    <TextField
      inputMode="decimal"
      maxLength={16}
      {...props}
      value={isTypedTextCurrent ? typedText : formattedValue}
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}

/** A field for dollars whose `value` is in cents. */
export function AmountField(props: NumberFieldProps): ReactElement {
  return (
    <NumberField
      placeholder="$0.00"
      {...props}
      parseText={parseAmountCents}
      formatValue={formatCents}
    />
  );
}
