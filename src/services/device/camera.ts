import { Camera } from 'expo-camera';

import type { PermissionService } from '../types';
import { getPermissionState } from './permissions';

export const camera: PermissionService = {
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
};
