import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';

import { Icon } from './Icon';

export function AddButton({ label, onClick }: { label: string; onClick: () => void }) {
  return (
    <Button leftSection={<Icon path={mdiPlus} size={18} />} onClick={onClick}>
      {label}
    </Button>
  );
}
