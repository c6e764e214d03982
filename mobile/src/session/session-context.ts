import { createContext } from 'react';
import { useRequiredContext } from '../hooks/use-required-context';
import type { SessionManager } from './session-manager';
import type { UserSession } from './user-session';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext);
}

export function useSession(): UserSession {
  return useRequiredContext(SessionContext);
}
