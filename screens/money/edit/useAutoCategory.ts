import { useRef } from 'react';
import { useTable } from '../../../contexts/AccountContext';
import type { RecordEditor } from '../../../contexts/editing/useRecordEditor';
import { createCategorySuggester } from '../../../model/money/categorySuggester';
import type { MoneyEntryFields } from '../../../model/money/moneyEntry';

type CategoryInputs = Partial<
  Pick<MoneyEntryFields, 'kind' | 'note' | 'showId'>
>;

/**
 * Returns a setter for the fields that determine the category. The category follows them until
 * the user picks one, and again after a change of kind, which invalidates their pick.
 */
export function useAutoCategory({
  values,
  setFields,
}: RecordEditor<'moneyEntry'>): (inputs: CategoryInputs) => void {
  const entries = useTable('moneyEntry');
  const suggesterRef = useRef<ReturnType<typeof createCategorySuggester>>(null);

  return inputs => {
    const { kind, note, showId } = { ...values, ...inputs };
    if (!values.autoCategorized && kind === values.kind) {
      setFields(inputs);
      return;
    }
    suggesterRef.current ??= createCategorySuggester(entries.listAll());
    const category = suggesterRef.current({
      kind,
      note,
      isLinkedToShow: showId !== null,
    });
    setFields({ ...inputs, category, autoCategorized: true });
  };
}
