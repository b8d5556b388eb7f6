import type { ReactElement } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Button } from '../../components/inputs/Button';
import { CenteredContent } from '../../components/layout/CenteredContent';
import { PaddedStack, Stack } from '../../components/layout/containers';
import { Screen } from '../../components/layout/Screen';
import { Body, Title } from '../../components/text';
import { useSession } from '../../contexts/AppContext';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { session } = useSession();
  const wasRevoked =
    session.status === 'signedOut' && session.reason === 'revoked';
  return (
    <Screen>
      <CenteredContent>
        <BrandMark />
        <Title role="heading">Gigtill</Title>
        <Body $align="center">
          Your shows, your band and every dollar, even with no signal.
        </Body>
        {wasRevoked && (
          <StatusMessage
            tone="warning"
            title="You were signed out"
            detail="Sign in again. Changes you made on this phone are kept, and will be sent then."
          />
        )}
      </CenteredContent>
      <PaddedStack>
        <Stack>
          <Button
            label="Create account"
            variant="primary"
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        </Stack>
      </PaddedStack>
    </Screen>
  );
}
