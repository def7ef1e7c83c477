import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { CameraPermission, QrScanner } from '@/services/app-services';

interface ViewfinderProps {
  readonly onScan: (text: string) => void;
}

function Viewfinder({ onScan }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

function getStatus({ status }: PermissionResponse): CameraPermission {
  return status;
}

export const cameraQrScanner: QrScanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(getStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(getStatus),
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
