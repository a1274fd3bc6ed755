import type { CSSProperties } from 'react';

import type { Scanner, ScannerViewProps } from '../../src/shared/device/DeviceServices';
import { previewOptions } from './previewOptions';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  bottom: 0,
  width: '100%',
  padding: '6px 0',
  border: 0,
  outline: 0,
  background: 'none',
  color: 'white',
  textAlign: 'center',
};

/** Stands in for the camera: type or paste a code's text and press Enter. "error" fails it. */
function TypedScannerView({ onScan, onError }: ScannerViewProps) {
  return (
    <input
      aria-label="QR code text"
      placeholder="Preview: type a code’s text, then Enter"
      style={INPUT_STYLE}
      onKeyDown={({ key, currentTarget: { value } }) => {
        if (key !== 'Enter') return;
        if (value === 'error') onError();
        else onScan(value);
      }}
    />
  );
}

const hasPermission = async () => !previewOptions.isCameraDenied;

export const browserScanner: Scanner = {
  requestPermission: hasPermission,
  hasPermission,
  CameraView: TypedScannerView,
};
