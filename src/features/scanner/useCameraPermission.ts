import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { PermissionState } from '@/services/types';
import { useOnForeground } from '@/utils/useOnForeground';

/** Prompts on mount, and checks again on return from Settings. `permission` is null until known. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setPermission);
  }, [camera]);
  useOnForeground(() => void camera.getPermission().then(setPermission));

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
