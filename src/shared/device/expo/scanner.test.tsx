import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { expoScanner } from './scanner';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));

it('reports the text of a QR code', () => {
  const onScan = jest.fn();
  render(<expoScanner.CameraView isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: 'qr', data: 'text' });

  expect(onScan).toHaveBeenCalledWith('text');
});

it('reports a refused permission', async () => {
  expect(await expoScanner.requestPermission()).toBe(false);
});
