import { ContactEditScreen } from '../../screens/directory/ContactEditScreen';
import { DirectoryScreen } from '../../screens/directory/DirectoryScreen';
import { VenueEditScreen } from '../../screens/directory/VenueEditScreen';
import { Stack } from '../Stack';

export type DirectoryRoutes = {
  Directory: undefined;
  VenueEdit: { venueId?: string };
  ContactEdit: { contactId?: string };
};

export const DIRECTORY_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Directory" component={DirectoryScreen} />
    <Stack.Screen name="VenueEdit" component={VenueEditScreen} />
    <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
  </Stack.Group>
);
