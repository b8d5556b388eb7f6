import { RejectedChangesScreen } from '../../screens/home/RejectedChangesScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../Stack';

export type HomeRoutes = {
  Notifications: undefined;
  RejectedChanges: undefined;
};

export const HOME_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
  </Stack.Group>
);
