import { Button, type ButtonProps } from '@mantine/core';
import { mdiDownload } from '@mdi/js';

import { useAction } from '../hooks/useAction';
import { Icon } from './Icon';

interface Props extends ButtonProps {
  /** Calls `saveDownload`. */
  download: () => Promise<void>;
}

export function DownloadButton({ download, children = 'Export CSV', ...buttonProps }: Props) {
  const action = useAction({ run: download, failureTitle: 'Not downloaded' });
  return (
    <Button
      leftSection={<Icon path={mdiDownload} size={18} />}
      loading={action.isPending}
      onClick={() => action.mutate()}
      {...buttonProps}
    >
      {children}
    </Button>
  );
}
