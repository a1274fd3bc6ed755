import { Button } from '@mantine/core';
import { mdiBellRingOutline, mdiPencilOutline, mdiSendOutline, mdiTrashCanOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from 'react-router';

import type { Schemas } from '../../../shared/api/types';
import {
  ActionMenu,
  AddButton,
  buildActionsColumn,
  Card,
  confirmAction,
  DataTable,
  Icon,
  type MenuAction,
  Page,
  useLocalTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useSite } from '../../../shared/session/workspace';
import { AlertTestDialog } from '../components/AlertTestDialog';
import { RECIPIENT_COLUMNS, RECIPIENT_SORT_VALUES } from '../components/recipientColumns';
import { RecipientDialog } from '../components/RecipientDialog';
import {
  createAlertTest,
  deleteRecipient,
  getRecipientsQuery,
  type Recipient,
} from '../recipientApi';

function confirmRemoval({ id, name }: Recipient): void {
  confirmAction({
    title: `Remove ${name}?`,
    message: 'They get no further alerts from this site. Past events still show what was sent.',
    confirmLabel: 'Remove',
    isDestructive: true,
    run: () => deleteRecipient(id),
    successMessage: `${name} removed`,
  });
}

export function RecipientsPage() {
  const site = useSite();
  const navigate = useNavigate();
  const query = useQuery(getRecipientsQuery(site.id));
  const source = useLocalTable({ query, sortValues: RECIPIENT_SORT_VALUES });
  const recipientDialog = useDialog<Recipient>();
  const testDialog = useDialog<Schemas['AlertTest']>();
  const addButton = <AddButton label="Add recipient" onClick={() => recipientDialog.open()} />;

  function confirmTest(recipient?: Recipient): void {
    confirmAction({
      title: 'Send a test alert?',
      message: `${recipient?.name ?? 'Every recipient'} gets a real message now, marked as a test.`,
      confirmLabel: 'Send test',
      run: () => createAlertTest(site.id, recipient),
      onSuccess: testDialog.open,
    });
  }

  function listActions(recipient: Recipient): MenuAction[] {
    const isPlanner = recipient.source === 'planner';
    const usersPath = `/users?${new URLSearchParams({ search: recipient.email ?? '' })}`;
    return [
      {
        label: isPlanner ? 'Edit under Users' : 'Edit',
        icon: mdiPencilOutline,
        onClick: () => (isPlanner ? void navigate(usersPath) : recipientDialog.open(recipient)),
      },
      { label: 'Send a test alert', icon: mdiSendOutline, onClick: () => confirmTest(recipient) },
      {
        label: 'Remove',
        icon: mdiTrashCanOutline,
        onClick: () => confirmRemoval(recipient),
        isDestructive: true,
        isHidden: isPlanner,
      },
    ];
  }

  const actionsColumn = buildActionsColumn((recipient: Recipient) => (
    <ActionMenu subject={recipient.name} actions={listActions(recipient)} />
  ));

  return (
    <Page
      title="Alert recipients"
      description="Who hears of a critical finding. Planners are always included."
      actions={
        <>
          {source.totalCount > 0 && (
            <Button
              variant="default"
              leftSection={<Icon path={mdiSendOutline} size={18} />}
              onClick={() => confirmTest()}
            >
              Send a test alert
            </Button>
          )}
          {addButton}
        </>
      }
    >
      <Card isFlush>
        <DataTable
          label="Alert recipients"
          source={source}
          columns={[...RECIPIENT_COLUMNS, actionsColumn]}
          getRowId={({ source, id }) => `${source}-${id}`}
          empty={{
            icon: mdiBellRingOutline,
            tone: 'corrective',
            title: 'Nobody would be alerted',
            message: 'Add the control room or a supervisor, so that a critical finding is heard.',
            action: addButton,
          }}
        />
      </Card>
      {recipientDialog.isOpen && (
        <RecipientDialog recipient={recipientDialog.subject} onClose={recipientDialog.close} />
      )}
      {testDialog.subject && (
        <AlertTestDialog alertTest={testDialog.subject} onClose={testDialog.close} />
      )}
    </Page>
  );
}
