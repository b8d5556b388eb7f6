import { SmartAddScreen } from '../../screens/smartAdd/SmartAddScreen';
import { Stack } from '../Stack';

export type SmartAddRoutes = { SmartAdd: { text: string } };

export const SMART_ADD_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="SmartAdd" component={SmartAddScreen} />
  </Stack.Group>
);
