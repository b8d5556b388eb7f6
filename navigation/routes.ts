import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './groups/accountScreens';
import type { CalendarRoutes } from './groups/calendarScreens';
import type { ChatRoutes } from './groups/chatScreens';
import type { DirectoryRoutes } from './groups/directoryScreens';
import type { FillRoutes } from './groups/fillScreens';
import type { GearRoutes } from './groups/gearScreens';
import type { HomeRoutes } from './groups/homeScreens';
import type { InvitationRoutes } from './groups/invitationScreens';
import type { InvoiceRoutes } from './groups/invoiceScreens';
import type { LearnRoutes } from './groups/learnScreens';
import type { LineupRoutes } from './groups/lineupScreens';
import type { MoneyRoutes } from './groups/moneyScreens';
import type { NetworkRoutes } from './groups/networkScreens';
import type { PayoutRoutes } from './groups/payoutScreens';
import type { ShowRoutes } from './groups/showScreens';
import type { SongRoutes } from './groups/songScreens';
import type { TaxRoutes } from './groups/taxScreens';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Money: undefined;
  Chats: undefined;
  More: undefined;
};

type RootRoutes = {
  Welcome: undefined;
  SignIn: { mode: 'signIn' | 'signUp' };
  PasswordReset: { email: string };
  FirstDownload: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

/** Every stack screen and its parameters. An editor without a record id creates a record. */
export type StackRoutes = RootRoutes &
  AccountRoutes &
  CalendarRoutes &
  ChatRoutes &
  DirectoryRoutes &
  FillRoutes &
  GearRoutes &
  HomeRoutes &
  InvitationRoutes &
  InvoiceRoutes &
  LearnRoutes &
  LineupRoutes &
  MoneyRoutes &
  NetworkRoutes &
  PayoutRoutes &
  ShowRoutes &
  SongRoutes &
  TaxRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
