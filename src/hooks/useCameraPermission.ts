import { useEffect, useState } from 'react';
import type { CameraPermission } from '../services/types';
import { useServices } from './useServices';

/** Asks for the camera on mount. Null until the user has answered. */
export const useCameraPermission = () => {
  const { camera, lifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    camera
      .requestPermission()
      .then(setPermission, () => setPermission('unavailable'));
  }, [camera]);

  // The user may come back from the system settings with access granted.
  useEffect(() => {
    if (permission !== 'denied') return;
    return lifecycle.subscribeToForeground(isForeground => {
      if (isForeground) void camera.checkPermission().then(setPermission);
    });
  }, [camera, lifecycle, permission]);

  return permission;
};
