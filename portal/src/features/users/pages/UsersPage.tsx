import { mdiAccountMultipleOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '../../../shared/api/types';
import {
  AddButton,
  buildActionsColumn,
  Card,
  DataTable,
  MenuFilter,
  Page,
  SearchFilterBar,
  useLocalTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { createEnumParser, parseText, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { useSite } from '../../../shared/session/workspace';
import { matchesSearch } from '../../../shared/utils/text';
import { PasswordLinkDialog, type SentLink } from '../components/PasswordLinkDialog';
import { UserActions } from '../components/UserActions';
import { USER_COLUMNS, USER_SORT_VALUES } from '../components/userColumns';
import { UserDialog } from '../components/UserDialog';
import { getUsersQuery, type SiteUser } from '../userApi';

const FILTERS = {
  search: parseText,
  role: createEnumParser(['', 'technician', 'planner', 'admin']),
};

export function UsersPage() {
  const urlFilters = useUrlFilters(FILTERS);
  const { filters, setFilters, isFiltered, resetFilters } = urlFilters;
  const source = useLocalTable({
    query: useQuery(getUsersQuery(useSite().id)),
    sortValues: USER_SORT_VALUES,
    isIncluded: ({ name, email, phone, role }) =>
      (!filters.role || role === filters.role) &&
      matchesSearch(filters.search, [name, email, phone]),
  });
  const userDialog = useDialog<SiteUser>();
  const linkDialog = useDialog<SentLink>();
  const showLink = (user: SiteUser, link: Schemas['PasswordLink']) =>
    linkDialog.open({ user, link });
  const actionsColumn = buildActionsColumn((user: SiteUser) => (
    <UserActions user={user} onEdit={() => userDialog.open(user)} onLinkSent={showLink} />
  ));

  return (
    <Page
      title="Users"
      description="Everyone who can sign in to this site."
      actions={<AddButton label="Invite user" onClick={() => userDialog.open()} />}
    >
      <Card isFlush>
        <SearchFilterBar label="Search users" urlFilters={urlFilters}>
          <MenuFilter
            name="Role"
            value={filters.role}
            onChange={(role) => setFilters({ role })}
            options={[
              { value: '', label: 'All roles' },
              { value: 'technician', label: 'Technicians' },
              { value: 'planner', label: 'Planners' },
              { value: 'admin', label: 'Administrators' },
            ]}
          />
        </SearchFilterBar>
        <DataTable
          label="Users"
          source={source}
          columns={[...USER_COLUMNS, actionsColumn]}
          getRowId={(user) => user.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          empty={{
            icon: mdiAccountMultipleOutline,
            title: 'No users yet',
            message: 'Invite the technicians and planners who work at this site.',
          }}
        />
      </Card>
      {userDialog.isOpen && (
        <UserDialog user={userDialog.subject} onLinkSent={showLink} onClose={userDialog.close} />
      )}
      {linkDialog.subject && (
        <PasswordLinkDialog {...linkDialog.subject} onClose={linkDialog.close} />
      )}
    </Page>
  );
}
