// SKELETON
import { Stack } from '../Stack';

export type TaxRoutes = {
  Tax: { year?: number };
  AfterShow: { showId: string };
};

export const TAX_SCREENS = <Stack.Group>{null}</Stack.Group>;
