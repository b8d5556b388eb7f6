import { createContext } from 'react';
import { useStore } from 'zustand';
import type { LockState, LockStore } from '../stores/lock/lockStore';
import { useRequiredContext } from './useRequiredContext';

export const LockContext = createContext<LockStore | null>(null);

export function useLock(): LockState {
  return useStore(useRequiredContext(LockContext, 'LockContext'));
}
