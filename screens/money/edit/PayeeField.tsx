import { useMemo, type ReactElement } from 'react';
import { DuplicateSuggestions } from '../../../components/feedback/DuplicateSuggestions';
import { OptionalTextField } from '../../../components/inputs/TextField';
import { useTable } from '../../../contexts/AccountContext';
import type { FieldBinding } from '../../../contexts/editing/useDraft';
import { listDistinct } from '../../../model/common/collections';

/** The tax report totals band pay by name, so this field offers the spellings that are already in use. */
export function PayeeField(binding: FieldBinding<string | null>): ReactElement {
  const entries = useTable('moneyEntry').listAll();
  const payees = useMemo(
    () =>
      listDistinct(entries.map(entry => entry.payeeName)).map(name => ({
        id: name,
        name,
      })),
    [entries],
  );
  const isKnownPayee = payees.some(payee => payee.name === binding.value);
  return (
    <>
      <OptionalTextField
        label="Paid to"
        hint="Your tax report totals pay by name, for 1099 forms."
        autoCapitalize="words"
        {...binding}
      />
      {!isKnownPayee && (
        <DuplicateSuggestions
          name={binding.value ?? ''}
          items={payees}
          getName={payee => payee.name}
          onSelect={payee => binding.onChange(payee.name)}
        />
      )}
    </>
  );
}
