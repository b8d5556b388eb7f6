import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import { PaddedStack } from '../../../components/layout/containers';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { useAppearance } from '../../../contexts/AppContext';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { LegalLinks } from '../LegalLinks';
import { BiometricLockSwitch } from '../lock/BiometricLockSwitch';
import { useSignOutConfirmation } from '../useSignOutConfirmation';
import { EmailAlertsSwitch } from './EmailAlertsSwitch';
import { ExportDataButton } from './ExportDataButton';

const THEME_OPTIONS = buildOptions(['dark', 'light'], {
  dark: 'Dark',
  light: 'Light',
});

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { userId } = useAccount();
  const user = useRecord('user', userId);
  const account = useRecord('account', userId);
  const { colorScheme, saveColorScheme } = useAppearance();
  const { runAction, errorMessage } = useAsyncAction();
  const confirmSignOut = useSignOutConfirmation();

  return (
    <Screen>
      <HeaderPanel title="Settings" />
      <ScrollContent>
        <PaddedStack>
          <OptionField
            label="Theme"
            options={THEME_OPTIONS}
            value={colorScheme}
            onChange={value => runAction(() => saveColorScheme(value))}
            error={errorMessage ?? undefined}
          />
          <BiometricLockSwitch />
          <EmailAlertsSwitch />
        </PaddedStack>
        <LinkRow
          icon="account-outline"
          title="Profile"
          subtitle={user?.name}
          onPress={() => navigation.navigate('Profile')}
        />
        <LinkRow
          icon="email-outline"
          title="Email"
          subtitle={account?.email}
          warning={account?.isEmailVerified ? undefined : 'Not verified'}
          onPress={() => navigation.navigate('EmailVerification')}
        />
        <LinkRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <LinkRow
          icon="calendar-sync-outline"
          title="Calendar and reminders"
          onPress={() => navigation.navigate('CalendarSettings')}
        />
        <LinkRow
          icon="account-cancel-outline"
          title="Blocked musicians"
          onPress={() => navigation.navigate('BlockedMusicians')}
        />
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle={account?.email}
          onPress={confirmSignOut}
        />
        <PaddedStack>
          <ExportDataButton />
          <Button
            label="Delete account"
            variant="destructive"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <LegalLinks />
        </PaddedStack>
      </ScrollContent>
    </Screen>
  );
}
