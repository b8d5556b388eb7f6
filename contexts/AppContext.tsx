import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { ScheduleFormatter } from '../model/calendar/ScheduleFormatter';
import type { Services } from '../services/Services';
import {
  createAppearanceStore,
  type AppearanceState,
} from '../stores/appearanceStore';
import { createSessionStore, type SessionState } from '../stores/sessionStore';
import { useRequiredContext } from './useRequiredContext';

interface AppContextValue {
  services: Services;
  sessionStore: StoreApi<SessionState>;
  appearanceStore: StoreApi<AppearanceState>;
}

const AppContext = createContext<AppContextValue | null>(null);

interface Props {
  services: Services;
  scheduleFormatter: ScheduleFormatter;
  children: ReactNode;
}

/** Creates the stores that outlive a sign-in, and restores the saved theme and session. */
export function AppProvider({
  services,
  scheduleFormatter,
  children,
}: Props): ReactElement {
  const [value] = useState<AppContextValue>(() => ({
    services,
    sessionStore: createSessionStore({ ...services, scheduleFormatter }),
    appearanceStore: createAppearanceStore(services.openStorage('device')),
  }));

  useEffect(() => {
    const { restoreSession, suspendSession } = value.sessionStore.getState();
    // An unreadable theme setting leaves the default theme.
    value.appearanceStore
      .getState()
      .loadColorScheme()
      .catch(() => undefined);
    restoreSession();
    return () => {
      suspendSession();
    };
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useSession(): SessionState {
  return useStore(useAppContext().sessionStore);
}

export function useAppearance(): AppearanceState {
  return useStore(useAppContext().appearanceStore);
}
