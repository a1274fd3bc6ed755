import { Button, Divider, Stack } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCheck, mdiHistory } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';

import {
  Card,
  Comment,
  EmptyState,
  PhotoGallery,
  Pill,
  QueryState,
} from '../../../../shared/components';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { FAULT_TYPE_LABELS, SEVERITIES } from '../../../../shared/utils/idlerLabels';
import { type Fault, getRollerHistoryQuery, type RollerDetail } from '../../rollerApi';
import { ClearFaultDialog } from './ClearFaultDialog';
import { HistoryEntry } from './HistoryEntry';
import { ReplacementEntry } from './ReplacementEntry';

function FaultEntry({ fault, onClear }: { fault: Fault; onClear: () => void }) {
  const isOpen = fault.resolvedAt === null;
  const severity = SEVERITIES[fault.severity];
  return (
    <HistoryEntry
      log={fault}
      icon={mdiAlertCircleOutline}
      tone={isOpen ? severity.tone : 'neutral'}
      title={`Fault: ${FAULT_TYPE_LABELS[fault.type].toLowerCase()}`}
      pills={
        <>
          <Pill {...severity} />
          {!isOpen && <Pill tone="ok" icon={mdiCheck} label="Resolved" />}
        </>
      }
      actions={
        isOpen && (
          <Button size="xs" variant="default" onClick={onClear}>
            Clear fault
          </Button>
        )
      }
    >
      {fault.comment && <Comment>{fault.comment}</Comment>}
      <PhotoGallery photoIds={fault.photoIds} />
    </HistoryEntry>
  );
}

export function RollerHistory({ roller }: { roller: RollerDetail }) {
  const query = useQuery(getRollerHistoryQuery(roller.id));
  const clearance = useDialog<Fault>();
  return (
    <Card title="History" description="Newest first" isFlush>
      <QueryState query={query}>
        {(logs) =>
          logs.length === 0 ? (
            <EmptyState
              icon={mdiHistory}
              title="No faults or replacements"
              message="What technicians log for this roller appears here, with their photos."
            />
          ) : (
            <Stack p={20} pt={12}>
              {logs.map((log, index) => (
                <Fragment key={log.id}>
                  {index > 0 && <Divider color="var(--color-divider)" />}
                  {log.kind === 'fault' && (
                    <FaultEntry fault={log} onClear={() => clearance.open(log)} />
                  )}
                  {log.kind === 'replacement' && <ReplacementEntry log={log} roller={roller} />}
                  {log.kind === 'clearance' && (
                    <HistoryEntry log={log} icon={mdiCheck} tone="ok" title="Fault cleared">
                      <Comment>{log.note}</Comment>
                    </HistoryEntry>
                  )}
                </Fragment>
              ))}
            </Stack>
          )
        }
      </QueryState>
      {clearance.subject && (
        <ClearFaultDialog fault={clearance.subject} onClose={clearance.close} />
      )}
    </Card>
  );
}
