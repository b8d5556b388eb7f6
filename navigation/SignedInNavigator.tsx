import type { ReactElement } from 'react';
import {
  useAccount,
  useRecord,
  useRecordState,
} from '../contexts/AccountContext';
import { FirstDownloadScreen } from '../screens/account/FirstDownloadScreen';
import { ProfileSetupScreen } from '../screens/account/profile/ProfileSetupScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { ACCOUNT_SCREENS } from './groups/accountScreens';
import { CALENDAR_SCREENS } from './groups/calendarScreens';
import { CHAT_SCREENS } from './groups/chatScreens';
import { DIRECTORY_SCREENS } from './groups/directoryScreens';
import { FILL_SCREENS } from './groups/fillScreens';
import { GEAR_SCREENS } from './groups/gearScreens';
import { HOME_SCREENS } from './groups/homeScreens';
import { INVITATION_SCREENS } from './groups/invitationScreens';
import { INVOICE_SCREENS } from './groups/invoiceScreens';
import { renderLearnScreens } from './groups/learnScreens';
import { LINEUP_SCREENS } from './groups/lineupScreens';
import { MONEY_SCREENS } from './groups/moneyScreens';
import { NETWORK_SCREENS } from './groups/networkScreens';
import { PAYOUT_SCREENS } from './groups/payoutScreens';
import { SHOW_SCREENS } from './groups/showScreens';
import { SONG_SCREENS } from './groups/songScreens';
import { TAX_SCREENS } from './groups/taxScreens';
import { Stack, useStackOptions } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  const user = useRecord('user', useAccount().userId);
  const hasDownloaded = useRecordState(state => state.hasDownloaded);

  if (!hasDownloaded || !user?.name) {
    return (
      <Stack.Navigator screenOptions={stackOptions}>
        {hasDownloaded ? (
          <>
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstDownload" component={FirstDownloadScreen} />
        )}
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ACCOUNT_SCREENS}
      {CALENDAR_SCREENS}
      {CHAT_SCREENS}
      {DIRECTORY_SCREENS}
      {FILL_SCREENS}
      {GEAR_SCREENS}
      {HOME_SCREENS}
      {INVITATION_SCREENS}
      {INVOICE_SCREENS}
      {LINEUP_SCREENS}
      {MONEY_SCREENS}
      {NETWORK_SCREENS}
      {PAYOUT_SCREENS}
      {SHOW_SCREENS}
      {SONG_SCREENS}
      {TAX_SCREENS}
      {renderLearnScreens(SignedInNavigator)}
    </Stack.Navigator>
  );
}
