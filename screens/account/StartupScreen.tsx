import type { ReactElement } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ActionBar } from '../../components/layout/ActionBar';
import { CenteredContent } from '../../components/layout/CenteredContent';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../contexts/AppContext';

/** Displayed while the stored session opens, and when it cannot be opened. */
export function StartupScreen(): ReactElement {
  const { session, restoreSession } = useSession();
  return (
    <Screen>
      <CenteredContent>
        <BrandMark />
        {session.status === 'failed' && (
          <StatusMessage
            tone="error"
            title="Couldn’t open your records"
            detail={session.message}
          />
        )}
      </CenteredContent>
      {session.status === 'failed' && (
        <ActionBar>
          <Button
            label="Try again"
            variant="primary"
            onPress={restoreSession}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
