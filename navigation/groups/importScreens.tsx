import { ImportScreen } from '../../screens/import/ImportScreen';
import { Stack } from '../Stack';

export type ImportRoutes = { Import: undefined };

export const IMPORT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Import" component={ImportScreen} />
  </Stack.Group>
);
