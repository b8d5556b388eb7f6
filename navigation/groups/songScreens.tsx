// SKELETON
import { Stack } from '../Stack';

export type SongRoutes = {
  Songs: undefined;
  Setlist: { showId: string };
  Itinerary: { showId: string };
  ShowRepeat: { showId: string };
};

export const SONG_SCREENS = <Stack.Group>{null}</Stack.Group>;
