import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Columns } from '../../components/layout/Columns';
import { Body, Caption } from '../../components/text';
import { useAccount } from '../../contexts/AccountContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import type { UnsentMessage } from '../../model/chats/message';
import { MessageContainer, OwnMessageBox } from './messageLayout';

export function UnsentMessageRow({
  message,
}: {
  message: UnsentMessage;
}): ReactElement {
  const { outbox } = useAccount().chats;
  const { runAction, errorMessage } = useAsyncAction();
  const { id, text, refusalReason } = message;
  const isRefused = refusalReason !== null;
  const color = isRefused ? 'danger' : 'warning';

  return (
    <MessageContainer>
      <OwnMessageBox $color={color}>
        <Body selectable>{text}</Body>
        <Caption $align="right" $color={color}>
          {isRefused ? `Not sent. ${refusalReason}` : 'Waiting to send'}
        </Caption>
      </OwnMessageBox>
      {isRefused && (
        <Columns>
          <Button
            label="Send again"
            onPress={() => runAction(() => outbox.retryMessage(id))}
          />
          <Button
            label="Discard"
            variant="destructive"
            onPress={() => runAction(() => outbox.removeMessage(id))}
          />
        </Columns>
      )}
      {errorMessage !== null && (
        <StatusMessage tone="error" title={errorMessage} />
      )}
    </MessageContainer>
  );
}
