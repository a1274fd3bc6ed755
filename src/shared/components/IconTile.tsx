import { View } from 'react-native';

import { radius, type Tone, tones } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 44, isRound = false }: IconTileProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radius.pill : radius.thumbnail,
        backgroundColor: tones[tone].background,
      }}
    >
      <Icon name={icon} size={size / 2} isFixedSize color={tones[tone].text} />
    </View>
  );
}
