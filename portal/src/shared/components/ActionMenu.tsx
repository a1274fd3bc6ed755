import { ActionIcon } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';

import classes from './ActionMenu.module.css';
import { DropdownMenu, type MenuAction } from './DropdownMenu';
import { Icon } from './Icon';

interface Props {
  /** What the actions apply to, for screen readers. */
  subject: string;
  actions: MenuAction[];
}

export function ActionMenu({ subject, actions }: Props) {
  return (
    <DropdownMenu actions={actions}>
      <ActionIcon aria-label={`Actions for ${subject}`} className={classes.trigger}>
        <Icon path={mdiDotsHorizontal} />
      </ActionIcon>
    </DropdownMenu>
  );
}
