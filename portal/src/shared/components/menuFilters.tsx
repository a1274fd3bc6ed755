import { useQuery } from '@tanstack/react-query';

import { getConveyorsQuery } from '../services/conveyorApi';
import { useSite } from '../session/workspace';
import { buildConveyorOption } from '../utils/conveyorOption';
import { type Option, SelectMenu } from './SelectMenu';

interface FilterProps<Value = string> {
  value: Value;
  onChange: (value: Value) => void;
}

interface MenuFilterProps<Value extends string> extends FilterProps<Value> {
  name: string;
  /** The first is the default. */
  options: Option<Value>[];
}

export function MenuFilter<Value extends string>(props: MenuFilterProps<Value>) {
  const isDefault = props.value === props.options[0]?.value;
  return <SelectMenu size="xs" variant={isDefault ? 'default' : 'light'} {...props} />;
}

export function ConveyorFilter(props: FilterProps) {
  const { data: conveyors = [] } = useQuery(getConveyorsQuery(useSite().id));
  const options = conveyors.map(buildConveyorOption);
  return (
    <MenuFilter
      name="Conveyor"
      options={[{ value: '', label: 'All conveyors' }, ...options]}
      {...props}
    />
  );
}
