import { createContext, type Context, use } from 'react';

import type { CurrentUser } from '../api/types';
import type { DeviceServices } from '../device/DeviceServices';
import type { SessionManager } from './SessionManager';
import type { UserSession } from './UserSession';

export const DeviceContext = createContext<DeviceServices | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<UserSession | null>(null);
export const UserContext = createContext<CurrentUser | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export const useDevice = () => useRequiredContext(DeviceContext, 'DeviceContext');
export const useSessionManager = () =>
  useRequiredContext(SessionManagerContext, 'SessionManagerContext');
export const useSession = () => useRequiredContext(SessionContext, 'SessionContext');
export const useCurrentUser = () => useRequiredContext(UserContext, 'UserContext');
