// SKELETON
import { Stack } from '../Stack';

export type SmartAddRoutes = { SmartAdd: { text: string } };

export const SMART_ADD_SCREENS = <Stack.Group>{null}</Stack.Group>;
