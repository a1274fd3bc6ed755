import { ActionIcon, type ActionIconProps, Menu } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';

import { Icon } from './Icon';

export interface MenuAction {
  label: string;
  icon: string;
  onClick: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface Props extends ActionIconProps {
  /** What the actions apply to, for screen readers. */
  subject: string;
  actions: MenuAction[];
}

export function ActionMenu({ subject, actions, ...iconProps }: Props) {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={`Actions for ${subject}`} {...iconProps}>
          <Icon path={mdiDotsHorizontal} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions
          .filter((action) => !action.isHidden)
          .map(({ label, icon, onClick, isDestructive }) => (
            <Menu.Item
              key={label}
              leftSection={<Icon path={icon} size={18} />}
              color={isDestructive ? 'red' : undefined}
              onClick={onClick}
            >
              {label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
