import { Camera } from 'react-native-vision-camera';
import type { CameraAccess, HandCamera } from '@/types/hand';
import { PhoneCameraView } from './PhoneCameraView';

// Android does not tell a refusal from a question that it has not asked yet.
const toAccess = (status: string): CameraAccess => (status === 'granted' ? 'granted' : 'refused');

export const phoneCamera: HandCamera = {
  getAccess: async () => toAccess(Camera.getCameraPermissionStatus()),
  requestAccess: () => Camera.requestCameraPermission().then(toAccess),
  View: PhoneCameraView,
};
