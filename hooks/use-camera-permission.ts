import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import type { CameraPermission } from '@/services/app-services';

/** Requests the permission on mount, and reads it again on a return from the system's settings. */
export function useCameraPermission(): CameraPermission {
  const { qrScanner, crashReporter } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useEffect(() => {
    // Android reports an expired one-time grant as denied, so only a request gives the real answer.
    qrScanner.requestPermission().then(setPermission, crashReporter.reportError);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        qrScanner.getPermission().then(setPermission, crashReporter.reportError);
      }
    });
    return () => subscription.remove();
  }, [crashReporter, qrScanner]);

  return permission;
}
