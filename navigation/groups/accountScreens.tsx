// SKELETON
import { Stack } from '../Stack';

export type AccountRoutes = { DeleteAccount: undefined };

export const ACCOUNT_SCREENS = <Stack.Group>{null}</Stack.Group>;
