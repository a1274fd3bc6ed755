import {
  mdiAccountCheckOutline,
  mdiAccountMinusOutline,
  mdiAccountOffOutline,
  mdiKeyOutline,
  mdiPencilOutline,
} from '@mdi/js';

import type { Schemas } from '../../../shared/api/types';
import { ActionMenu, confirmAction, type MenuAction } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useSite } from '../../../shared/session/workspace';
import {
  deactivateUser,
  reactivateUser,
  sendPasswordLink,
  type SiteUser,
  updateUser,
} from '../userApi';

interface Props {
  user: SiteUser;
  onEdit: () => void;
  onLinkSent: (user: SiteUser, link: Schemas['PasswordLink']) => void;
}

export function UserActions({ user, onEdit, onLinkSent }: Props) {
  const site = useSite();
  const { id, name, status, isManageable } = user;
  const isDeactivated = status === 'deactivated';
  const linkLabel = status === 'invited' ? 'Resend invitation' : 'Reset password';
  const reactivation = useAction({
    run: () => reactivateUser(site.id, id),
    successMessage: `${name} reactivated`,
    failureTitle: 'Not reactivated',
  });

  const confirmLink = () =>
    confirmAction({
      title: `Send ${name} a password link?`,
      message: `It goes to ${user.email}, and replaces any earlier link. Using it signs them out everywhere.`,
      confirmLabel: 'Send link',
      run: () => sendPasswordLink(site.id, id),
      onSuccess: (link) => onLinkSent(user, link),
    });
  const confirmRemoval = () =>
    confirmAction({
      title: `Remove ${name} from ${site.name}?`,
      message:
        'They lose access to this site at once, and what is still queued on their phone cannot upload. Their records stay. Invite them again to bring them back.',
      confirmLabel: 'Remove',
      isDestructive: true,
      run: () =>
        updateUser(site.id, id, { siteIds: user.siteIds.filter((siteId) => siteId !== site.id) }),
      successMessage: `${name} removed from ${site.name}`,
    });
  const confirmDeactivation = () =>
    confirmAction({
      title: `Deactivate ${name}?`,
      message:
        'They are signed out everywhere, and what is still queued on their phone cannot upload. Their records stay, and you can reactivate them.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
      run: () => deactivateUser(site.id, id),
      successMessage: `${name} deactivated`,
    });

  const actions: MenuAction[] = [
    { label: 'Edit', icon: mdiPencilOutline, onClick: onEdit },
    {
      label: linkLabel,
      icon: mdiKeyOutline,
      onClick: confirmLink,
      isHidden: !isManageable || isDeactivated,
    },
    {
      label: 'Reactivate',
      icon: mdiAccountCheckOutline,
      onClick: () => reactivation.mutate(),
      isHidden: !isManageable || !isDeactivated,
    },
    { label: 'Remove from this site', icon: mdiAccountMinusOutline, onClick: confirmRemoval },
    {
      label: 'Deactivate',
      icon: mdiAccountOffOutline,
      onClick: confirmDeactivation,
      isDestructive: true,
      isHidden: !isManageable || isDeactivated,
    },
  ];
  return <ActionMenu subject={name} actions={actions} />;
}
