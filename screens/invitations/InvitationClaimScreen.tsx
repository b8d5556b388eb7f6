import type { ReactElement } from 'react';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { InvitationLinkForm } from './InvitationLinkForm';
import { ReceivedInvitation } from './ReceivedInvitation';

export function InvitationClaimScreen({
  navigation,
  route,
}: ScreenProps<'InvitationClaim'>): ReactElement {
  const { code } = route.params;
  return (
    <Screen>
      <HeaderPanel title="Invitation" />
      {code ? (
        <ReceivedInvitation
          key={code}
          code={code}
          onClaim={showId => navigation.replace('ShowDetail', { showId })}
          onDiscard={() => navigation.setParams({ code: undefined })}
        />
      ) : (
        <InvitationLinkForm onSubmit={navigation.setParams} />
      )}
    </Screen>
  );
}
