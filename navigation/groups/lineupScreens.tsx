import type { RosterKey } from '../../contexts/lineup/useRoster';
import type { IdentifiedPlayer } from '../../model/lineup/player';
import { BandEditScreen } from '../../screens/bands/BandEditScreen';
import { BandScreen } from '../../screens/bands/BandScreen';
import { BandsScreen } from '../../screens/bands/BandsScreen';
import { LineupScreen } from '../../screens/lineup/LineupScreen';
import { PlayerAddScreen } from '../../screens/lineup/players/PlayerAddScreen';
import { PlayerCreateScreen } from '../../screens/lineup/players/PlayerCreateScreen';
import { PlayerEditScreen } from '../../screens/lineup/players/PlayerEditScreen';
import { PlayerPickerScreen } from '../../screens/lineup/players/PlayerPickerScreen';
import { JoinRequestConfirmScreen } from '../../screens/lineup/requests/JoinRequestConfirmScreen';
import { JoinRequestCreateScreen } from '../../screens/lineup/requests/JoinRequestCreateScreen';
import { JoinRequestsScreen } from '../../screens/lineup/requests/JoinRequestsScreen';
import { Stack } from '../Stack';

export type LineupRoutes = {
  Lineup: { showId: string };
  PlayerPicker: { rosterKey: RosterKey };
  PlayerAdd: {
    rosterKey: RosterKey;
    player: IdentifiedPlayer;
    instrument: string;
  };
  PlayerCreate: { rosterKey: RosterKey };
  PlayerEdit: { rosterKey: RosterKey; memberId: string };
  JoinRequests: undefined;
  JoinRequestCreate: undefined;
  JoinRequestConfirm: { requestId: string; showId?: string };
  Bands: undefined;
  Band: { bandId: string };
  BandEdit: { bandId?: string };
};

export const LINEUP_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Lineup" component={LineupScreen} />
    <Stack.Screen name="PlayerPicker" component={PlayerPickerScreen} />
    <Stack.Screen name="PlayerAdd" component={PlayerAddScreen} />
    <Stack.Screen name="PlayerCreate" component={PlayerCreateScreen} />
    <Stack.Screen name="PlayerEdit" component={PlayerEditScreen} />
    <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
    <Stack.Screen
      name="JoinRequestCreate"
      component={JoinRequestCreateScreen}
    />
    <Stack.Screen
      name="JoinRequestConfirm"
      component={JoinRequestConfirmScreen}
    />
    <Stack.Screen name="Bands" component={BandsScreen} />
    <Stack.Screen name="Band" component={BandScreen} />
    <Stack.Screen name="BandEdit" component={BandEditScreen} />
  </Stack.Group>
);
