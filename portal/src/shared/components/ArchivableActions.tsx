import { mdiArchiveArrowUpOutline, mdiArchiveOutline, mdiPencilOutline } from '@mdi/js';

import { useAction } from '../hooks/useAction';
import { ActionMenu } from './ActionMenu';
import { confirmAction } from './confirmAction';

interface Props {
  name: string;
  isArchived: boolean;
  /** What archiving does. */
  warning: string;
  archive: () => Promise<unknown>;
  restore: () => Promise<unknown>;
  /** Without it, the menu has no Edit. */
  onEdit?: () => void;
}

export function ArchivableActions({ name, isArchived, warning, archive, restore, onEdit }: Props) {
  const restoration = useAction({
    run: restore,
    successMessage: `${name} restored`,
    failureTitle: 'Not restored',
  });
  const confirmArchiving = () =>
    confirmAction({
      title: `Archive ${name}?`,
      message: `${warning} Its history stays, queued records still upload, and you can restore it.`,
      confirmLabel: 'Archive',
      run: archive,
      successMessage: `${name} archived`,
    });
  return (
    <ActionMenu
      subject={name}
      actions={[
        ...(onEdit ? [{ label: 'Edit', icon: mdiPencilOutline, onClick: onEdit }] : []),
        isArchived
          ? {
              label: 'Restore',
              icon: mdiArchiveArrowUpOutline,
              onClick: () => restoration.mutate(),
            }
          : { label: 'Archive', icon: mdiArchiveOutline, onClick: confirmArchiving },
      ]}
    />
  );
}
