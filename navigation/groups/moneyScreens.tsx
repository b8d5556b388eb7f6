import type { MoneyEntryFields } from '../../model/money/moneyEntry';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { EntryEditScreen } from '../../screens/money/edit/EntryEditScreen';
import { Stack } from '../Stack';

export type MoneyRoutes = {
  EntryEdit: { entryId?: string; initialFields?: Partial<MoneyEntryFields> };
  Import: undefined;
};

export const MONEY_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
  </Stack.Group>
);
