import { mdiAccountOffOutline, mdiCheck, mdiClockAlertOutline, mdiEmailOutline } from '@mdi/js';

import {
  type Column,
  PersonAvatar,
  PhoneNumber,
  Pill,
  TextCell,
  TitleCell,
} from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import { useWorkspace } from '../../../shared/session/workspace';
import { ROLE_LABELS } from '../../../shared/utils/roles';
import type { SiteUser } from '../userApi';

function UserStatusPill({ status, linkExpiresAt }: SiteUser) {
  const now = useNow();
  if (status === 'active') return <Pill tone="ok" icon={mdiCheck} label="Active" />;
  if (status === 'deactivated') {
    return <Pill tone="neutral" icon={mdiAccountOffOutline} label="Deactivated" />;
  }
  if (linkExpiresAt && Date.parse(linkExpiresAt) > now) {
    return <Pill tone="info" icon={mdiEmailOutline} label="Invited" />;
  }
  return <Pill tone="corrective" icon={mdiClockAlertOutline} label="Invitation expired" />;
}

function SiteNames({ siteIds, isManageable }: SiteUser) {
  const { sites } = useWorkspace();
  const names = sites.filter(({ id }) => siteIds.includes(id)).map(({ name }) => name);
  return <TextCell>{`${names.join(', ')}${isManageable ? '' : ' and others'}`}</TextCell>;
}

export const USER_SORT_VALUES = {
  name: (user: SiteUser) => user.name,
  role: (user: SiteUser) => ROLE_LABELS[user.role],
  status: (user: SiteUser) => user.status,
};

export const USER_COLUMNS: Column<SiteUser, keyof typeof USER_SORT_VALUES>[] = [
  {
    label: 'Name',
    sortKey: 'name',
    render: ({ name, email }) => (
      <TitleCell title={name} subtitle={email} leading={<PersonAvatar name={name} />} />
    ),
  },
  { label: 'Role', sortKey: 'role', isCompact: true, render: USER_SORT_VALUES.role },
  { label: 'Mobile', render: (user) => <PhoneNumber phone={user.phone} /> },
  { label: 'Sites', isSecondary: true, render: (user) => <SiteNames {...user} /> },
  {
    label: 'Status',
    sortKey: 'status',
    isCompact: true,
    render: (user) => <UserStatusPill {...user} />,
  },
];
