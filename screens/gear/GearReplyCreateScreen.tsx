import { useState, type ReactElement } from 'react';
import { MultilineTextField } from '../../components/inputs/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { SendBar } from '../../components/layout/SendBar';
import { RowTitle } from '../../components/text';
import { useAccount } from '../../contexts/AccountContext';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { useDraft } from '../../contexts/editing/useDraft';
import { useGearApi } from '../../contexts/gear/useGearApi';
import { gearReplySchema, MAX_REPLY_LENGTH } from '../../model/gear/gearPost';
import type { ScreenProps } from '../../navigation/routes';

export function GearReplyCreateScreen({
  route,
}: ScreenProps<'GearReplyCreate'>): ReactElement {
  const { postId, item } = route.params;
  const gearApi = useGearApi();
  const [id] = useState(useAccount().generateId);
  const draft = useDraft({ text: '' });
  const leaveScreen = useDiscardGuard(draft.isDirty);

  const sendReply = async (): Promise<void> => {
    const fields = draft.parseValues(gearReplySchema);
    if (fields) {
      await gearApi.addReply({ id, postId, ...fields });
      leaveScreen();
    }
  };

  return (
    <EditorScreen
      title="Reply"
      hasErrors={draft.hasErrors}
      footer={<SendBar label="Send reply" onSend={sendReply} />}
    >
      <RowTitle>{item}</RowTitle>
      <MultilineTextField
        label="Your reply"
        hint="Everyone who sees this post can read it."
        autoFocus
        maxLength={MAX_REPLY_LENGTH}
        {...draft.bindField('text')}
      />
    </EditorScreen>
  );
}
