import { ArchivableActions } from '../../../../shared/components';
import { SLOT_LABELS } from '../../../../shared/utils/idlerLabels';
import { archiveRoller, restoreRoller, type Roller } from '../../rollerApi';

export function RollerActions({ roller, onEdit }: { roller: Roller; onEdit: () => void }) {
  return (
    <ArchivableActions
      name={`${SLOT_LABELS[roller.slot]} roller`}
      isArchived={Boolean(roller.archivedAt)}
      warning="Phones stop listing this roller."
      archive={() => archiveRoller(roller.id)}
      restore={() => restoreRoller(roller.id)}
      onEdit={roller.hasReplacement ? undefined : onEdit}
    />
  );
}
