// SKELETON
import { Stack } from '../Stack';

export type CalendarRoutes = {
  CalendarSettings: undefined;
  FreeDates: { userId: string };
};

export const CALENDAR_SCREENS = <Stack.Group>{null}</Stack.Group>;
