import { useWorkspace } from '../../../shared/session/workspace';

export function useIsAdmin(): boolean {
  return useWorkspace().user.role === 'admin';
}
