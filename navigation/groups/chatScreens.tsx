import { ChatScreen } from '../../screens/chats/ChatScreen';
import { Stack } from '../Stack';

export type ChatRoutes = { Chat: { chatId: string } };

// `getId` opens another chat on a new screen, so a draft cannot move to the wrong chat.
export const CHAT_SCREENS = (
  <Stack.Group>
    <Stack.Screen
      name="Chat"
      component={ChatScreen}
      getId={({ params }) => params.chatId}
    />
  </Stack.Group>
);
