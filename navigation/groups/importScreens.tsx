// SKELETON
import { Stack } from '../Stack';

export type ImportRoutes = { Import: undefined };

export const IMPORT_SCREENS = <Stack.Group>{null}</Stack.Group>;
