import { Button, CopyButton, Group, Stack, TextInput } from '@mantine/core';
import { mdiCheck, mdiClockOutline, mdiContentCopy } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '../../../shared/api/types';
import { Dialog, Icon, Notice } from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { useSite } from '../../../shared/session/workspace';
import { getUsersQuery, type SiteUser } from '../userApi';

export interface SentLink {
  user: SiteUser;
  link: Schemas['PasswordLink'];
}

export function PasswordLinkDialog({ user, link, onClose }: SentLink & { onClose: () => void }) {
  const { formatTime } = useSiteDates();
  return (
    <Dialog title={`Password link for ${user.name}`} size={600} onClose={onClose}>
      <Stack>
        <div aria-live="polite">
          <EmailStatus user={user} />
        </div>
        <TextInput
          label="Or pass the link on yourself"
          description={`Whoever opens it sets the password. It works once. Expires: ${formatTime(link.expiresAt)}.`}
          readOnly
          value={link.url}
          onFocus={(event) => event.currentTarget.select()}
        />
        <Group justify="end" gap={10} mt={8}>
          <CopyButton value={link.url}>
            {({ copied, copy }) => (
              <Button
                variant="default"
                leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} size={18} />}
                onClick={copy}
              >
                {copied ? 'Copied' : 'Copy link'}
              </Button>
            )}
          </CopyButton>
          <Button data-autofocus onClick={onClose}>
            Done
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

function EmailStatus({ user }: { user: SiteUser }) {
  const { data: users } = useQuery(getUsersQuery(useSite().id));
  switch (users?.find(({ id }) => id === user.id)?.linkEmailStatus) {
    case 'sent':
      return (
        <Notice tone="ok" icon={mdiCheck}>
          Emailed to {user.email}.
        </Notice>
      );
    case 'pending':
      return (
        <Notice tone="info" icon={mdiClockOutline}>
          Sending to {user.email}…
        </Notice>
      );
    case 'not_configured':
      return <Notice tone="corrective">Not emailed: this server has no mail server set up.</Notice>;
    case 'failed':
      return <Notice tone="corrective">The email to {user.email} could not be sent.</Notice>;
    default:
      return null;
  }
}
