import type { ReactElement } from 'react';
import {
  useAccount,
  useRecord,
  useRecordState,
} from '../contexts/AccountContext';
import { FirstDownloadScreen } from '../screens/account/FirstDownloadScreen';
import { ProfileScreen } from '../screens/account/profile/ProfileScreen';
import { ProfileSetupScreen } from '../screens/account/profile/ProfileSetupScreen';
import { RejectedChangesScreen } from '../screens/home/RejectedChangesScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { ContactEditScreen } from '../screens/directory/ContactEditScreen';
import { DirectoryScreen } from '../screens/directory/DirectoryScreen';
import { VenueEditScreen } from '../screens/directory/VenueEditScreen';
import { EntryEditScreen } from '../screens/money/edit/EntryEditScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ShowDetailScreen } from '../screens/shows/detail/ShowDetailScreen';
import { ShowEditScreen } from '../screens/shows/edit/ShowEditScreen';
import { ShowsScreen } from '../screens/shows/ShowsScreen';
import { Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';
import { NETWORK_SCREENS } from './groups/networkScreens';
import { INVITATION_SCREENS } from './groups/invitationScreens';
import { LINEUP_SCREENS } from './groups/lineupScreens';
import { PAYOUT_SCREENS } from './groups/payoutScreens';
import { CALENDAR_SCREENS } from './groups/calendarScreens';
import { SONG_SCREENS } from './groups/songScreens';
import { INVOICE_SCREENS } from './groups/invoiceScreens';
import { TAX_SCREENS } from './groups/taxScreens';
import { IMPORT_SCREENS } from './groups/importScreens';
import { CHAT_SCREENS } from './groups/chatScreens';
import { FILL_SCREENS } from './groups/fillScreens';
import { GEAR_SCREENS } from './groups/gearScreens';
import { SMART_ADD_SCREENS } from './groups/smartAddScreens';
import { renderLearnScreens } from './groups/learnScreens';
import { SUBSCRIPTION_SCREENS } from './groups/subscriptionScreens';
import { ACCOUNT_SCREENS } from './groups/accountScreens';

export function SignedInNavigator(): ReactElement {
  const user = useRecord('user', useAccount().userId);
  const hasDownloaded = useRecordState(state => state.hasDownloaded);

  if (!hasDownloaded || !user?.name) {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {hasDownloaded ? (
          <>
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
            {SUBSCRIPTION_SCREENS}
          </>
        ) : (
          <Stack.Screen name="FirstDownload" component={FirstDownloadScreen} />
        )}
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Shows" component={ShowsScreen} />
      <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
      <Stack.Screen name="ShowEdit" component={ShowEditScreen} />
      <Stack.Screen name="Directory" component={DirectoryScreen} />
      <Stack.Screen name="VenueEdit" component={VenueEditScreen} />
      <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
      <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
      {NETWORK_SCREENS}
      {INVITATION_SCREENS}
      {LINEUP_SCREENS}
      {PAYOUT_SCREENS}
      {CALENDAR_SCREENS}
      {SONG_SCREENS}
      {INVOICE_SCREENS}
      {TAX_SCREENS}
      {IMPORT_SCREENS}
      {CHAT_SCREENS}
      {FILL_SCREENS}
      {GEAR_SCREENS}
      {SMART_ADD_SCREENS}
      {renderLearnScreens(SignedInNavigator)}
      {SUBSCRIPTION_SCREENS}
      {ACCOUNT_SCREENS}
    </Stack.Navigator>
  );
}
