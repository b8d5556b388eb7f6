// SKELETON
import { Stack } from '../Stack';

export type GearRoutes = { GearBoard: { gearPostId?: string } };

export const GEAR_SCREENS = <Stack.Group>{null}</Stack.Group>;
