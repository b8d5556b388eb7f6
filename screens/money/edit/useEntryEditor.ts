import { useTables } from '../../../contexts/AccountContext';
import {
  useRecordEditor,
  type RecordEditor,
} from '../../../contexts/editing/useRecordEditor';
import { useToday } from '../../../contexts/useNow';
import { getDependentFields } from '../../../model/mileage/dependentFields';
import { MILEAGE_FIELDS } from '../../../model/mileage/mileage';
import {
  buildRoundTripChanges,
  findRoundTripMiles,
  type Destination,
} from '../../../model/mileage/roundTrips';
import type {
  EntryKind,
  MoneyEntryFields,
} from '../../../model/money/moneyEntry';
import type { StackRoutes } from '../../../navigation/routes';
import { useAutoCategory } from './useAutoCategory';

/** `miles` is an expense whose amount is calculated from a distance. */
export type EntryMode = EntryKind | 'miles';

export interface EntryEditor extends RecordEditor<'moneyEntry'> {
  mode: EntryMode;
  setMode(mode: EntryMode): void;
  setNote(note: string): void;
  setShowId(showId: string | null): void;
  setVenueId(venueId: string | null): void;
}

const EMPTY_ENTRY: Omit<MoneyEntryFields, 'date'> = {
  kind: 'income',
  amountCents: NaN,
  category: 'other_income',
  autoCategorized: true,
  note: '',
  showId: null,
  venueId: null,
  venueName: null,
  isAwaitingPayment: false,
  payeeName: null,
  travelType: null,
  miles: null,
  receiptId: null,
  importId: null,
};

/** A record editor that keeps the category, miles and amount of an entry consistent with its other fields. */
export function useEntryEditor({
  entryId,
  initialFields,
}: StackRoutes['EntryEdit']): EntryEditor {
  const tables = useTables('show', 'venue', 'moneyEntry');
  const editor = useRecordEditor({
    type: 'moneyEntry',
    recordId: entryId,
    defaults: {
      ...EMPTY_ENTRY,
      date: useToday(),
      ...(initialFields?.showId && { category: 'show' }),
      ...initialFields,
    },
  });
  const { values } = editor;
  // Blank miles are NaN in the draft, so that the schema reports them.
  const mode = values.miles === null ? values.kind : 'miles';

  const setFields = (fields: Partial<MoneyEntryFields>): void =>
    editor.setFields({
      ...fields,
      ...getDependentFields(values, { ...values, ...fields }),
    });
  const setCategoryInputs = useAutoCategory({ ...editor, setFields });

  /** Replaces blank miles, and those of a new entry that came from its previous destination. */
  const prefillMiles = (destination: Partial<Destination>): void => {
    const isReplaceable =
      Number.isNaN(values.miles) ||
      (mode === 'miles' &&
        editor.isNew &&
        values.miles === findRoundTripMiles(tables, values));
    if (isReplaceable) {
      setFields({
        miles: findRoundTripMiles(tables, { ...values, ...destination }) ?? NaN,
      });
    }
  };

  return {
    ...editor,
    mode,
    setFields,
    bindField: name => ({
      ...editor.bindField(name),
      onChange: value => setFields({ [name]: value }),
    }),
    setMode(nextMode) {
      if (nextMode === mode) {
        return;
      }
      if (nextMode === 'miles') {
        setFields({
          ...MILEAGE_FIELDS,
          miles: findRoundTripMiles(tables, values) ?? NaN,
        });
      } else {
        setCategoryInputs({ kind: nextMode, travelType: null, miles: null });
      }
    },
    setNote: note => setCategoryInputs({ note }),
    setShowId(showId) {
      setCategoryInputs({ showId });
      prefillMiles({ showId });
    },
    setVenueId(venueId) {
      setFields({ venueId });
      prefillMiles({ venueId });
    },
    async saveAndLeave() {
      const after =
        values.miles !== null && editor.dirtyFields.includes('miles')
          ? buildRoundTripChanges(tables, values, values.miles)
          : [];
      if (await editor.saveDraft({ after })) {
        editor.leaveScreen();
      }
    },
  };
}
