import { FillInboxScreen } from '../../screens/fill/FillInboxScreen';
import { FillRequestCreateScreen } from '../../screens/fill/FillRequestCreateScreen';
import { FillRequestScreen } from '../../screens/fill/FillRequestScreen';
import { Stack } from '../Stack';

export type FillRoutes = {
  FillInbox: { fillRequestId: string } | undefined;
  FillRequest: { fillRequestId: string };
  FillRequestCreate: {
    showId?: string;
    instrument?: string;
    payCents?: number | null;
    message?: string;
  };
};

export const FILL_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="FillInbox" component={FillInboxScreen} />
    <Stack.Screen name="FillRequest" component={FillRequestScreen} />
    <Stack.Screen
      name="FillRequestCreate"
      component={FillRequestCreateScreen}
    />
  </Stack.Group>
);
