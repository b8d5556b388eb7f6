// SKELETON
import { Stack } from '../Stack';

export type FillRoutes = {
  FillRequest: {
    showId?: string;
    fillRequestId?: string;
    instrument?: string;
    payCents?: number;
  };
  FillInbox: undefined;
};

export const FILL_SCREENS = <Stack.Group>{null}</Stack.Group>;
