import { ContactImportScreen } from '../../screens/directory/ContactImportScreen';
import { BlockedMusiciansScreen } from '../../screens/network/BlockedMusiciansScreen';
import { MusiciansScreen } from '../../screens/network/MusiciansScreen';
import { Stack } from '../Stack';

export type NetworkRoutes = {
  Musicians: undefined;
  ContactImport: undefined;
  BlockedMusicians: undefined;
};

export const NETWORK_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Musicians" component={MusiciansScreen} />
    <Stack.Screen name="ContactImport" component={ContactImportScreen} />
    <Stack.Screen name="BlockedMusicians" component={BlockedMusiciansScreen} />
  </Stack.Group>
);
