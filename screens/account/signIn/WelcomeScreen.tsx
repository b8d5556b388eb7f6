import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { BrandedScreen } from '../../../components/layout/BrandedScreen';
import { useSession } from '../../../contexts/AppContext';
import type { ScreenProps } from '../../../navigation/routes';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { session } = useSession();
  const reason = session.status === 'signedOut' ? session.reason : 'none';
  return (
    <BrandedScreen
      title="Gigtill"
      message="Your shows, your band and every dollar, even with no signal."
      buttons={
        <>
          <Button
            label="Create account"
            variant="primary"
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        </>
      }
    >
      {reason === 'deleted' && (
        <StatusMessage tone="success" title="Your account is deleted" />
      )}
      {reason === 'revoked' && (
        <StatusMessage
          tone="warning"
          title="You were signed out"
          detail="Sign in again. Changes you made on this phone are kept, and will be sent then."
        />
      )}
    </BrandedScreen>
  );
}
