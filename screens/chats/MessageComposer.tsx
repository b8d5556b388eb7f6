import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { AlertCaption } from '../../components/feedback/AlertCaption';
import { TextBox } from '../../components/inputs/TextBox';
import { Fill, Row, Stack } from '../../components/layout/containers';
import { useAccount } from '../../contexts/AccountContext';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { messageTextSchema } from '../../model/chats/message';
import { SPACING } from '../../theme/metrics';

const Bar = styled(Stack)`
  padding: ${SPACING.small}px ${SPACING.medium}px 12px;
`;

const InputRow = styled(Row)`
  align-items: stretch;
`;

const GrowingTextBox = styled(TextBox)`
  max-height: 140px;
  padding: 11px 12px;
`;

export function MessageComposer({ chatId }: { chatId: string }): ReactElement {
  const { chats, generateId } = useAccount();
  const { runAction, errorMessage } = useAsyncAction();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  useDiscardGuard(text !== '');
  const validation = messageTextSchema.safeParse(text);
  const error =
    text === ''
      ? undefined
      : (validation.error?.issues[0].message ?? errorMessage ?? undefined);

  const sendDraft = async (): Promise<void> => {
    // Clearing first keeps what is typed during the write, and a second tap sends nothing.
    setDraft('');
    const isQueued = await runAction(() =>
      chats.outbox.addMessage({ clientId: generateId(), chatId, text }),
    );
    if (!isQueued) {
      setDraft(laterText => draft + laterText);
    }
  };

  return (
    <Bar>
      <InputRow>
        <Fill>
          <GrowingTextBox
            label="Message"
            placeholder="Message"
            multiline
            value={draft}
            error={error}
            onChange={setDraft}
          />
        </Fill>
        <OutlinedIconButton
          icon="send-outline"
          label="Send"
          variant="primary"
          disabled={!validation.success}
          onPress={sendDraft}
        />
      </InputRow>
      {error !== undefined && (
        <AlertCaption $color="danger">{error}</AlertCaption>
      )}
    </Bar>
  );
}
