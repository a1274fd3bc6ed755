import { Checkbox, Group, SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import type { Role, Schemas } from '../../../shared/api/types';
import { EmailInput, FormDialog, Notice, PhoneInput, RadioCards } from '../../../shared/components';
import { useSite, useWorkspace } from '../../../shared/session/workspace';
import { formatPhone } from '../../../shared/utils/phones';
import { ROLE_LABELS } from '../../../shared/utils/roles';
import { showSuccess } from '../../../shared/utils/toasts';
import { inviteUser, type SiteUser, updateUser } from '../userApi';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  technician: 'Inspects conveyors and logs idlers in the app.',
  planner: 'Also handles events, uses the portal and receives critical alerts.',
  admin: 'Also handles events, and sets up sites, templates and users.',
};
const ROLE_OPTIONS = Object.entries(ROLE_DESCRIPTIONS).map(([value, description]) => ({
  value,
  description,
  label: ROLE_LABELS[value as Role],
}));

interface Props {
  /** Undefined to invite someone. */
  user?: SiteUser;
  onLinkSent: (user: SiteUser, link: Schemas['PasswordLink']) => void;
  onClose: () => void;
}

export function UserDialog({ user, onLinkSent, onClose }: Props) {
  const site = useSite();
  const { sites } = useWorkspace();
  const isLocked = user?.isManageable === false;
  const form = useForm({
    initialValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      phone: user?.phone ? formatPhone(user.phone) : '',
      role: user?.role ?? ('technician' as Role),
      siteIds: user?.siteIds ?? [site.id],
    },
    validate: {
      name: isNotEmpty('Enter their name.'),
      email: isNotEmpty('Enter the email that they will sign in with.'),
      siteIds: isNotEmpty('Choose at least one site.'),
    },
  });

  async function save({ siteIds, ...details }: typeof form.values): Promise<Schemas['Invitation']> {
    if (!user) return inviteUser(site.id, { ...details, siteIds });
    return { user: await updateUser(site.id, user.id, { details, siteIds }), passwordLink: null };
  }

  function handleSaved({ user: savedUser, passwordLink }: Schemas['Invitation']): void {
    if (passwordLink) onLinkSent(savedUser, passwordLink);
    else if (user) showSuccess(`${savedUser.name} saved`);
    else showSuccess(`${savedUser.name} already had an account, and has joined ${site.name}`);
  }

  return (
    <FormDialog
      title={user ? 'Edit user' : 'Invite user'}
      form={form}
      size={600}
      submitLabel={user ? 'Save' : 'Send invitation'}
      save={save}
      errorFields={{ invalid_email: 'email', email_in_use: 'email', invalid_phone: 'phone' }}
      onSaved={handleSaved}
      onClose={onClose}
    >
      {isLocked && (
        <Notice tone="info">
          This person also works at a site that you do not manage, so you can change only their
          mobile number and which of your sites they belong to.
        </Notice>
      )}
      <SimpleGrid cols={2}>
        <TextInput
          label="Name"
          maxLength={100}
          disabled={isLocked}
          data-autofocus
          {...form.getInputProps('name')}
        />
        <EmailInput disabled={isLocked} {...form.getInputProps('email')} />
      </SimpleGrid>
      <PhoneInput label="Mobile (optional)" {...form.getInputProps('phone')} />
      <RadioCards
        label="Role"
        options={ROLE_OPTIONS}
        disabled={isLocked}
        {...form.getInputProps('role')}
      />
      <Checkbox.Group label="Sites" {...form.getInputProps('siteIds')}>
        <Group gap="10px 24px" mt={4}>
          {sites
            .filter(({ id, archivedAt }) => !archivedAt || user?.siteIds.includes(id))
            .map(({ id, name }) => (
              <Checkbox key={id} value={id} label={name} disabled={!user && id === site.id} />
            ))}
        </Group>
      </Checkbox.Group>
    </FormDialog>
  );
}
