import { useDevice } from '../session/contexts';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectionControlProps extends TouchableProps {
  onPress: () => void;
}

/** The base of every radio, checkbox and chip: a `Touchable` with haptic feedback. */
export function SelectionControl({ onPress, ...props }: SelectionControlProps) {
  const { systemUi } = useDevice();
  return (
    <Touchable
      {...props}
      onPress={() => {
        systemUi.playSelectionHaptic();
        onPress();
      }}
    />
  );
}
