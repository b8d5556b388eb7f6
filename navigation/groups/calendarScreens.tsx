import { FreeDatesScreen } from '../../screens/calendar/FreeDatesScreen';
import { CalendarSettingsScreen } from '../../screens/calendar/settings/CalendarSettingsScreen';
import { Stack } from '../Stack';

export type CalendarRoutes = {
  CalendarSettings: undefined;
  FreeDates: { userId: string };
};

export const CALENDAR_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
    <Stack.Screen name="FreeDates" component={FreeDatesScreen} />
  </Stack.Group>
);
