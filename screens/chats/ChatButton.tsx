import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { getChatId, type ChatType } from '../../model/chats/chat';

interface Props {
  type: ChatType;
  /** The id of the band or show. */
  parentId: string;
}

export function ChatButton({ type, parentId }: Props): ReactElement {
  const navigation = useNavigation();
  const chatId = getChatId(type, parentId);
  return (
    <Button
      label="Chat"
      icon="chat-outline"
      onPress={() => navigation.navigate('Chat', { chatId })}
    />
  );
}
