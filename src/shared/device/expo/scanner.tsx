import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Scanner, ScannerViewProps } from '../DeviceServices';

function ExpoScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoScanner: Scanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  CameraView: ExpoScannerView,
};
