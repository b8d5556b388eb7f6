import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MoneyEntryFields } from '../model/money/moneyEntry';
import type { ShowFields } from '../model/shows/show';
import type { ShowPlan } from '../model/shows/showPlan';
import type { NetworkRoutes } from './groups/networkScreens';
import type { InvitationRoutes } from './groups/invitationScreens';
import type { LineupRoutes } from './groups/lineupScreens';
import type { PayoutRoutes } from './groups/payoutScreens';
import type { CalendarRoutes } from './groups/calendarScreens';
import type { SongRoutes } from './groups/songScreens';
import type { InvoiceRoutes } from './groups/invoiceScreens';
import type { TaxRoutes } from './groups/taxScreens';
import type { ImportRoutes } from './groups/importScreens';
import type { ChatRoutes } from './groups/chatScreens';
import type { FillRoutes } from './groups/fillScreens';
import type { GearRoutes } from './groups/gearScreens';
import type { SmartAddRoutes } from './groups/smartAddScreens';
import type { LearnRoutes } from './groups/learnScreens';
import type { SubscriptionRoutes } from './groups/subscriptionScreens';
import type { AccountRoutes } from './groups/accountScreens';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Money: undefined;
  Chats: undefined;
  More: undefined;
};

/** Every stack screen and its parameters. An editor without a record id creates a record. */
export type StackRoutes = AccountRoutes &
  SubscriptionRoutes &
  LearnRoutes &
  SmartAddRoutes &
  GearRoutes &
  FillRoutes &
  ChatRoutes &
  ImportRoutes &
  TaxRoutes &
  InvoiceRoutes &
  SongRoutes &
  CalendarRoutes &
  PayoutRoutes &
  LineupRoutes &
  InvitationRoutes &
  NetworkRoutes & {
    Welcome: undefined;
    SignIn: { mode: 'signIn' | 'signUp' };
    PasswordReset: { email: string };
    FirstDownload: undefined;
    ProfileSetup: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;

    Settings: undefined;
    Profile: undefined;
    RejectedChanges: undefined;
    Notifications: undefined;

    Shows: undefined;
    ShowDetail: { showId: string };
    ShowEdit: {
      showId?: string;
      initialFields?: Partial<ShowFields>;
      plan?: ShowPlan;
    };

    Directory: undefined;
    VenueEdit: { venueId?: string };
    ContactEdit: { contactId?: string };

    EntryEdit: { entryId?: string; initialFields?: Partial<MoneyEntryFields> };
  };

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
