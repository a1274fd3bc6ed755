import type { Role } from '../api/types';

export const ROLE_LABELS: Record<Role, string> = {
  technician: 'Technician',
  planner: 'Planner',
  admin: 'Administrator',
};
