import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LabeledValue } from '../../components/feedback/LabeledValue';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack } from '../../components/layout/containers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Figure } from '../../components/text';
import { useInvitations } from '../../contexts/invitations/useInvitations';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { useServerQuery } from '../../contexts/useServerQuery';
import {
  formatInvitationHeadline,
  listInvitationFacts,
} from '../../formatters/invitations';

interface Props {
  code: string;
  onClaim(showId: string): void;
  onDiscard(): void;
}

/** What `code` invites to. The user answers on the show, where conflicts are checked. */
export function ReceivedInvitation({
  code,
  onClaim,
  onDiscard,
}: Props): ReactElement {
  const { previewInvitation, claimInvitation } = useInvitations();
  const query = useServerQuery(
    useCallback(() => previewInvitation(code), [previewInvitation, code]),
  );
  const { runAction, errorMessage } = useAsyncAction();
  const addShow = async (): Promise<void> =>
    onClaim(await claimInvitation(code));

  return (
    <>
      <ScrollContent>
        <QueryPlaceholder query={query} />
        {query.status === 'loaded' && (
          <PaddedStack>
            {errorMessage && (
              <StatusMessage tone="error" title={errorMessage} />
            )}
            <Figure>{formatInvitationHeadline(query.data)}</Figure>
            {listInvitationFacts(query.data).map(fact => (
              <LabeledValue key={fact.label} {...fact} />
            ))}
          </PaddedStack>
        )}
      </ScrollContent>
      <ActionBar>
        {query.status === 'loaded' && (
          <Button
            label="Add to my shows"
            variant="primary"
            onPress={() => runAction(addShow)}
          />
        )}
        {query.status === 'failed' && (
          <Button label="Enter another link" onPress={onDiscard} />
        )}
      </ActionBar>
    </>
  );
}
