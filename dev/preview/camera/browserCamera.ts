import type { HandCamera } from '@/types/hand';
import { BrowserCameraView } from './BrowserCameraView';
import { openWebcam, stopWebcam } from './webcam';

export const browserCamera: HandCamera = {
  async getAccess() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'granted' ? 'granted' : 'refused';
  },
  async requestAccess() {
    try {
      stopWebcam(await openWebcam());
      return 'granted';
    } catch (error) {
      if ((error as DOMException).name === 'NotAllowedError') return 'refused';
      throw error;
    }
  },
  View: BrowserCameraView,
};
