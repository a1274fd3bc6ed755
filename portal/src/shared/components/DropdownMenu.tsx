import { Menu } from '@mantine/core';
import { type ReactElement, useRef } from 'react';

import { Icon } from './Icon';

export interface MenuAction {
  label: string;
  icon?: string;
  onClick: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface Props {
  actions: MenuAction[];
  /** The button that opens it. */
  children: ReactElement;
}

export function DropdownMenu({ actions, children }: Props) {
  const openerRef = useRef<HTMLElement>(null);

  function rememberOpener(): void {
    openerRef.current = document.activeElement as HTMLElement | null;
  }

  function runAction(action: MenuAction): void {
    // A dialog returns the focus to where it was, and the menu's item is gone by then.
    openerRef.current?.focus();
    action.onClick();
  }

  return (
    <Menu onOpen={rememberOpener}>
      <Menu.Target>{children}</Menu.Target>
      <Menu.Dropdown>
        {actions
          .filter((action) => !action.isHidden)
          .map((action) => (
            <Menu.Item
              key={action.label}
              leftSection={action.icon && <Icon path={action.icon} size={18} />}
              color={action.isDestructive ? 'red' : undefined}
              onClick={() => runAction(action)}
            >
              {action.label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
