import { Button, Text } from '@mantine/core';
import { mdiCallSplit, mdiCancel, mdiClockAlertOutline, mdiSwapHorizontal } from '@mdi/js';

import { Comment, confirmAction, Notice, Pill } from '../../../../shared/components';
import { formatCalendarDate } from '../../../../shared/utils/dates';
import { REASON_LABELS } from '../../../../shared/utils/idlerLabels';
import { formatCount } from '../../../../shared/utils/text';
import {
  confirmReplacement,
  type Replacement,
  type RollerDetail,
  voidReplacement,
} from '../../rollerApi';
import { HistoryEntry } from './HistoryEntry';

const describeInstallDate = (date: string | null) =>
  date ? `installed on ${formatCalendarDate(date)}` : 'with no install date';

function showConfirmDialog(log: Replacement, roller: RollerDetail): void {
  confirmAction({
    title: 'Confirm this replacement?',
    message: `Confirm it if the roller was really changed again. It ends the life of ${roller.partNumber}, ${describeInstallDate(roller.installedAt)}, and fits ${log.newPartNumber}.`,
    confirmLabel: 'Confirm replacement',
    run: () => confirmReplacement(log.id),
    successMessage: 'Replacement confirmed',
  });
}

function showVoidDialog(log: Replacement): void {
  const effect = log.hasConflict
    ? 'The roller stays as it is.'
    : `The roller goes back to ${log.oldPartNumber}, ${describeInstallDate(log.previousInstalledAt)}, and faults that it resolved open again.`;
  confirmAction({
    title: 'Void this replacement?',
    message: `${effect} The log stays in the history, marked as voided. This cannot be undone.`,
    confirmLabel: 'Void replacement',
    isDestructive: true,
    run: () => voidReplacement(log.id),
    successMessage: 'Replacement voided',
  });
}

function describeReplacement(log: Replacement): string {
  const { oldPartNumber, newPartNumber, serviceDays } = log;
  const reason = `Reason: ${REASON_LABELS[log.reason].toLowerCase()}`;
  // A conflicting log has not ended any part's life.
  if (log.hasConflict) return `${newPartNumber} · ${reason}`;
  const parts =
    oldPartNumber === newPartNumber ? newPartNumber : `${oldPartNumber} → ${newPartNumber}`;
  const life =
    serviceDays === null
      ? 'Time in service not known'
      : `Lasted ${formatCount(serviceDays, 'day')}`;
  return `${parts} · ${reason} · ${life}`;
}

function ReplacementPill({ log }: { log: Replacement }) {
  if (log.voidedAt) return <Pill tone="neutral" icon={mdiCancel} label="Voided" />;
  if (log.hasConflict) return <Pill tone="corrective" icon={mdiCallSplit} label="To review" />;
  return log.premature && <Pill tone="corrective" icon={mdiClockAlertOutline} label="Premature" />;
}

export function ReplacementEntry({ log, roller }: { log: Replacement; roller: RollerDetail }) {
  const isPending = log.hasConflict && !log.voidedAt;
  return (
    <HistoryEntry
      log={log}
      icon={mdiSwapHorizontal}
      tone={log.voidedAt ? 'neutral' : 'info'}
      title={`Replaced on ${formatCalendarDate(log.replacedAt)}`}
      pills={<ReplacementPill log={log} />}
      actions={
        <>
          {(isPending || log.id === roller.latestReplacementId) && (
            <Button size="xs" variant="default" onClick={() => showVoidDialog(log)}>
              Void
            </Button>
          )}
          {isPending && (
            <Button size="xs" onClick={() => showConfirmDialog(log, roller)}>
              Confirm
            </Button>
          )}
        </>
      }
    >
      <Text size="sm" td={log.voidedAt ? 'line-through' : undefined}>
        {describeReplacement(log)}
      </Text>
      {log.reasonText && <Comment>{log.reasonText}</Comment>}
      {isPending && (
        <Notice tone="corrective">
          {log.loggedByName} saw a roller {describeInstallDate(log.previousInstalledAt)}, but it had
          changed by then. If two people logged the same job, void this one.
        </Notice>
      )}
    </HistoryEntry>
  );
}
