import { useRef } from 'react';
import { useTable } from '../../../contexts/AccountContext';
import type { RecordEditor } from '../../../contexts/editing/useRecordEditor';
import { createCategorySuggester } from '../../../model/money/categorySuggester';
import type { MoneyEntryFields } from '../../../model/money/moneyEntry';

/** A payee, travel type or distance belongs to one category, so it confirms that category. */
function isCategoryConfirmed(entry: MoneyEntryFields): boolean {
  return (
    !entry.autoCategorized ||
    entry.payeeName !== null ||
    entry.travelType !== null ||
    entry.miles !== null
  );
}

/**
 * Returns a setter for the fields that determine the category. The category follows them until
 * the user confirms one, and again after a change of kind, which invalidates that category.
 */
export function useAutoCategory({
  values,
  setFields,
}: RecordEditor<'moneyEntry'>): (inputs: Partial<MoneyEntryFields>) => void {
  const entries = useTable('moneyEntry');
  const suggesterRef = useRef<ReturnType<typeof createCategorySuggester>>(null);

  return inputs => {
    const next = { ...values, ...inputs };
    if (isCategoryConfirmed(next) && next.kind === values.kind) {
      setFields(inputs);
      return;
    }
    suggesterRef.current ??= createCategorySuggester(entries.listAll());
    const category = suggesterRef.current({
      kind: next.kind,
      note: next.note,
      isLinkedToShow: next.showId !== null,
    });
    setFields({ ...inputs, category, autoCategorized: true });
  };
}
