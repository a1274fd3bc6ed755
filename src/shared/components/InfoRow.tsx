import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: string;
  onPress?: () => void;
}

export function InfoRow({ icon, label, value, valueColor, onPress }: InfoRowProps) {
  return (
    <ListRow leading={<Icon name={icon} />} onPress={onPress}>
      <Text variant="caption">{label}</Text>
      <Text variant="row" color={valueColor} selectable={!onPress}>
        {value}
      </Text>
    </ListRow>
  );
}
