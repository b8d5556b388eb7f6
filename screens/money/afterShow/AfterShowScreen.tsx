import { useState, type ReactElement } from 'react';
import { LabeledValue } from '../../../components/feedback/LabeledValue';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { MilesField } from '../../../components/inputs/MilesField';
import { AmountField } from '../../../components/inputs/NumberField';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { SaveBar } from '../../../components/layout/SaveBar';
import {
  useAccount,
  useRecord,
  useTables,
} from '../../../contexts/AccountContext';
import { useDiscardGuard } from '../../../contexts/editing/useDiscardGuard';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { formatFullDate } from '../../../formatters/dates';
import { describeMileage } from '../../../formatters/mileage';
import { formatCents } from '../../../formatters/money';
import {
  afterShowSchema,
  buildAfterShowChanges,
  type AfterShowValues,
} from '../../../model/mileage/afterShow';
import { findRoundTripMiles } from '../../../model/mileage/roundTrips';
import { filterByTravelType } from '../../../model/mileage/travelType';
import { sumAmounts } from '../../../model/money/amounts';
import type { MoneyEntry } from '../../../model/money/moneyEntry';
import { getShowName, type Show } from '../../../model/shows/show';
import type { ScreenProps } from '../../../navigation/routes';

function describeRecorded(entries: readonly MoneyEntry[]): string | undefined {
  return entries.length > 0
    ? `Adds to the ${formatCents(sumAmounts(entries))} already recorded.`
    : undefined;
}

function AfterShowForm({ show }: { show: Show }): ReactElement {
  const { generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const tables = useTables('show', 'venue', 'moneyEntry');
  const entries = tables.moneyEntry.listByShow(show.id);
  const mileageEntries = filterByTravelType(entries, 'mileage');
  // Prefilling a drive that is already recorded would count it twice.
  const [initialMiles] = useState(() =>
    mileageEntries.length > 0
      ? null
      : findRoundTripMiles(tables, { showId: show.id, venueId: null }),
  );
  const draft = useDraft<AfterShowValues>({
    tipsCents: null,
    merchCents: null,
    miles: initialMiles,
  });
  const leaveScreen = useDiscardGuard(draft.isDirty);

  const saveAndLeave = async (): Promise<void> => {
    const values = draft.parseValues(afterShowSchema);
    if (
      values &&
      (await saveChanges(
        buildAfterShowChanges(tables, show, values, generateId),
      ))
    ) {
      leaveScreen();
    }
  };

  return (
    <EditorScreen
      title="After the Show"
      hasErrors={draft.hasErrors}
      footer={<SaveBar onSave={saveAndLeave} />}
    >
      <LabeledValue
        label={formatFullDate(show.date)}
        value={getShowName(show)}
      />
      <AmountField
        label="Tips"
        hint={describeRecorded(
          entries.filter(entry => entry.category === 'tips'),
        )}
        {...draft.bindField('tipsCents')}
      />
      <AmountField
        label="Merch"
        hint={describeRecorded(
          entries.filter(entry => entry.category === 'merch'),
        )}
        {...draft.bindField('merchCents')}
      />
      <MilesField
        label="Round trip miles"
        hint={
          mileageEntries.length > 0
            ? 'A drive to this show is already recorded. This adds another.'
            : describeMileage(draft.values.miles, show.date)
        }
        {...draft.bindField('miles')}
      />
    </EditorScreen>
  );
}

export function AfterShowScreen({
  route,
}: ScreenProps<'AfterShow'>): ReactElement {
  const show = useRecord('show', route.params.showId);
  return show ? (
    <AfterShowForm show={show} />
  ) : (
    <MissingRecordScreen title="After the Show" />
  );
}
