import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Columns } from '../../components/layout/Columns';
import { PaddedStack } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { Body } from '../../components/text';
import { useAccount, useRecordState } from '../../contexts/AccountContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { describeMutation } from '../../formatters/describeMutation';
import type { RejectedMutation } from '../../model/sync/protocol';

function RejectedChange({
  rejection,
}: {
  rejection: RejectedMutation;
}): ReactElement {
  const { dismissRejections } = useAccount();
  const saveChanges = useSaveChanges();
  const { id, type, recordId, operation, fields, code, message } = rejection;
  const { title, lines } = describeMutation(rejection);

  const retryChange = async (): Promise<void> => {
    if (await saveChanges([{ type, recordId, operation, fields }])) {
      await dismissRejections([id]);
    }
  };

  return (
    <PaddedStack>
      <StatusMessage tone="error" title={title} detail={message} />
      {lines.length > 0 && <Body selectable>{lines.join('\n')}</Body>}
      <Columns>
        <Button
          label="Dismiss"
          variant="destructive"
          onPress={() => dismissRejections([id])}
        />
        {code !== 'deleted' && (
          <Button label="Try again" onPress={retryChange} />
        )}
      </Columns>
    </PaddedStack>
  );
}

export function RejectedChangesScreen(): ReactElement {
  const rejections = useRecordState(state => state.rejections);
  return (
    <Screen>
      <HeaderPanel title="Couldn’t save" />
      <VirtualList
        items={rejections}
        renderItem={rejection => <RejectedChange rejection={rejection} />}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title="Nothing to review"
            message="If a change can’t be saved, it waits here with everything you typed."
          />
        }
      />
    </Screen>
  );
}
