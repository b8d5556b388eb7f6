// SKELETON
import { Stack } from '../Stack';

export type ChatRoutes = { Chat: { chatId: string } };

export const CHAT_SCREENS = <Stack.Group>{null}</Stack.Group>;
