// SKELETON
import { Stack } from '../Stack';

export type LineupRoutes = {
  Lineup: { showId: string };
  JoinRequests: undefined;
  Bands: undefined;
  Band: { bandId: string };
};

export const LINEUP_SCREENS = <Stack.Group>{null}</Stack.Group>;
