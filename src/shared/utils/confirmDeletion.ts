import { t } from 'i18next';

import { showDialog } from '../../store/useDialogStore';

interface DeletionText {
  title: string;
  message?: string;
  confirmLabel?: string;
}

export async function confirmDeletion({ confirmLabel, ...text }: DeletionText): Promise<boolean> {
  const answer = await showDialog({
    ...text,
    icon: 'trash-can-outline',
    tone: 'critical',
    actions: [{ label: confirmLabel ?? t('actions.discard'), variant: 'danger', value: true }],
    cancelLabel: t('actions.keep'),
  });
  return answer === true;
}
