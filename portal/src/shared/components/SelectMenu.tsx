import { Button, type ButtonProps, Menu } from '@mantine/core';
import { mdiCheck, mdiChevronDown } from '@mdi/js';

import { Icon } from './Icon';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> extends ButtonProps {
  name: string;
  value: Value;
  options: Option<Value>[];
  onChange: (value: Value) => void;
}

/** A pill that shows the current option and opens the others. */
export function SelectMenu<Value extends string>(props: Props<Value>) {
  const { name, value, options, onChange, ...buttonProps } = props;
  const label = options.find((option) => option.value === value)?.label ?? name;
  return (
    <Menu position="bottom-start">
      <Menu.Target>
        <Button
          variant="default"
          aria-label={`${name}: ${label}`}
          rightSection={<Icon path={mdiChevronDown} size={18} />}
          maw={280}
          {...buttonProps}
        >
          <span style={{ overflow: 'hidden', textOverflow: 'ellipsis', lineHeight: 1.4 }}>
            {label}
          </span>
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {options.map((option) => (
          <Menu.Item
            key={option.value}
            aria-current={option.value === value}
            rightSection={option.value === value && <Icon path={mdiCheck} size={18} />}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
