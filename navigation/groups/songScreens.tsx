import { ItineraryItemEditScreen } from '../../screens/itinerary/ItineraryItemEditScreen';
import { ItineraryScreen } from '../../screens/itinerary/ItineraryScreen';
import { ShowRepeatScreen } from '../../screens/shows/repeat/ShowRepeatScreen';
import { SetlistScreen } from '../../screens/songs/SetlistScreen';
import { SetlistSongsScreen } from '../../screens/songs/SetlistSongsScreen';
import { SongEditScreen } from '../../screens/songs/SongEditScreen';
import { SongsScreen } from '../../screens/songs/SongsScreen';
import { Stack } from '../Stack';

export type SongRoutes = {
  Songs: undefined;
  SongEdit: { songId?: string };
  Setlist: { showId: string };
  SetlistSongs: { showId: string };
  Itinerary: { showId: string };
  ItineraryItemEdit: { showId: string; itemId?: string };
  ShowRepeat: { showId: string };
};

export const SONG_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Songs" component={SongsScreen} />
    <Stack.Screen name="SongEdit" component={SongEditScreen} />
    <Stack.Screen name="Setlist" component={SetlistScreen} />
    <Stack.Screen name="SetlistSongs" component={SetlistSongsScreen} />
    <Stack.Screen name="Itinerary" component={ItineraryScreen} />
    <Stack.Screen
      name="ItineraryItemEdit"
      component={ItineraryItemEditScreen}
    />
    <Stack.Screen name="ShowRepeat" component={ShowRepeatScreen} />
  </Stack.Group>
);
