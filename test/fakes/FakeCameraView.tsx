import { View } from 'react-native';

/** A test finds it by its id, and calls its props as the camera would. */
export function FakeCameraView(props: object) {
  return <View testID="camera" {...props} />;
}
