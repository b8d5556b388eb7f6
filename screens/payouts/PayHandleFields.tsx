import type { ReactElement } from 'react';
import { TextField } from '../../components/inputs/TextField';
import type { FieldBinding } from '../../contexts/editing/useDraft';
import {
  payHandlesSchema,
  type PayHandles,
} from '../../model/account/payHandles';

const FIELDS = [
  { name: 'cash', label: 'Cash App', placeholder: '$cashtag or link' },
  { name: 'paypal', label: 'PayPal', placeholder: 'PayPal.Me name or link' },
] as const;

/** The text stays as typed or pasted. The record's schema reduces it to the bare name on save. */
export function PayHandleFields({
  value,
  error,
  onChange,
}: FieldBinding<PayHandles>): ReactElement {
  // A draft holds one error for both handles, so each field looks up its own.
  const issues = error ? payHandlesSchema.safeParse(value).error?.issues : [];

  const setHandle = (name: keyof PayHandles, text: string): void => {
    const handles = { ...value, [name]: text };
    if (text.trim() === '') {
      delete handles[name];
    }
    onChange(handles);
  };

  return (
    <>
      {FIELDS.map(({ name, ...field }) => (
        <TextField
          key={name}
          {...field}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={value[name] ?? ''}
          error={issues?.find(issue => issue.path[0] === name)?.message}
          onChange={text => setHandle(name, text)}
        />
      ))}
    </>
  );
}
