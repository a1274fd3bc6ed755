import accounts from '../../../dev/accounts.json';
import type { Account } from './server';

export function getDemoAccount(role: 'technician' | 'planner' | 'admin'): Account {
  return accounts.find((account) => account.role === role)!;
}
