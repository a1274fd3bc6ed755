import { useTranslation } from 'react-i18next';

import { listQueueEntries } from '../../../shared/database/repositories/syncQueueRepository';
import { useAction } from '../../../shared/hooks/useAction';
import { useCurrentUser, useSession, useSessionManager } from '../../../shared/session/contexts';
import { showDialog } from '../../../store/useDialogStore';

export function useSignOut() {
  const { t } = useTranslation();
  const { database } = useSession();
  const sessionManager = useSessionManager();
  const user = useCurrentUser();

  return useAction(async () => {
    const count = (await database.read(listQueueEntries)).length;
    const hasUnsynced = count > 0;
    const isConfirmed = await showDialog({
      icon: hasUnsynced ? 'cloud-alert-outline' : 'logout',
      tone: hasUnsynced ? 'corrective' : 'neutral',
      title: hasUnsynced
        ? t('settings.signOutUnsyncedTitle', { count })
        : t('settings.signOutTitle'),
      message: t(hasUnsynced ? 'settings.signOutUnsyncedMessage' : 'settings.signOutMessage'),
      actions: [
        {
          label: t(hasUnsynced ? 'settings.signOutAnyway' : 'settings.signOut'),
          variant: 'danger',
          value: true,
        },
      ],
      cancelLabel: t('settings.staySignedIn'),
    });
    if (isConfirmed) await sessionManager.signOut(user.id);
  });
}
