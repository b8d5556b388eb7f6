import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { LabeledValue } from '../../components/feedback/LabeledValue';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack } from '../../components/layout/containers';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Body, Caption } from '../../components/text';
import { useRecord } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useInvitations } from '../../contexts/invitations/useInvitations';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { formatInvitationMessage } from '../../formatters/invitations';
import { joinDetails } from '../../formatters/text';
import {
  buildInvitationDetails,
  INVITATION_LIFETIME_DAYS,
} from '../../model/invitations/invitation';
import type { LineupMember } from '../../model/lineup/lineupMember';
import type { Show } from '../../model/shows/show';

const MessageBox = styled(PaddedStack)`
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface Props {
  show: Show;
  member: LineupMember;
  /** Receives the text that tells the user how the invitation went out. */
  onSent(confirmation: string): void;
  onClose(): void;
}

export function InvitationPreviewModal({
  show,
  member,
  onSent,
  onClose,
}: Props): ReactElement {
  const { sharing } = useServices();
  const { createInvitation } = useInvitations();
  const email = useRecord('contact', member.contactId)?.email;
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const details = buildInvitationDetails(show, member);

  const shareLink = async (): Promise<void> => {
    const url = await createInvitation({
      memberId: member.id,
      channel: 'link',
    });
    if (await sharing.shareText(formatInvitationMessage(details, url))) {
      onSent('Link shared');
      onClose();
    }
  };

  const sendEmail = async (): Promise<void> => {
    await createInvitation({ memberId: member.id, channel: 'email' });
    onSent('Email sent');
    onClose();
  };

  return (
    <ModalScreen title="Invitation" onClose={onClose}>
      <ScrollContent>
        <PaddedStack>
          <LabeledValue label="To" value={joinDetails(member.name, email)} />
          <MessageBox>
            <Body>{formatInvitationMessage(details, '(link)')}</Body>
          </MessageBox>
          <Caption>
            The link works for {INVITATION_LIFETIME_DAYS} days. Whoever has it
            can answer, so send it only to {member.name}.
          </Caption>
        </PaddedStack>
      </ScrollContent>
      {errorMessage && (
        <PaddedStack>
          <StatusMessage tone="error" title={errorMessage} />
        </PaddedStack>
      )}
      <ActionBar>
        {email ? (
          <Button
            label="Email"
            accessibilityLabel={`Email ${member.name}`}
            icon="email-outline"
            disabled={isRunning}
            onPress={() => runAction(sendEmail)}
          />
        ) : null}
        <Button
          label="Share"
          accessibilityLabel="Share link"
          icon="share-variant-outline"
          variant="primary"
          disabled={isRunning}
          onPress={() => runAction(shareLink)}
        />
      </ActionBar>
    </ModalScreen>
  );
}
