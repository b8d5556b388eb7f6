import { useStore } from 'zustand';
import type { ChatState } from '../../stores/chats/chats';
import { useAccount } from '../AccountContext';

export function useChatState<Value>(
  selectValue: (state: ChatState) => Value,
): Value {
  return useStore(useAccount().chats.store, selectValue);
}
