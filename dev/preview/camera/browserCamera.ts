import type { HandCamera } from '@/types/hand';

export const browserCamera: HandCamera = {
  getAccess: async () => 'refused',
  requestAccess: async () => 'refused',
  View: () => null,
};
