import { tones } from '../theme';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <LiveRegion message={message}>
      <Text variant="label" role="alert" color={tones.critical.text}>
        {message}
      </Text>
    </LiveRegion>
  );
}
