import type { HandCamera } from '@/types/hand';

export const phoneCamera: HandCamera = {
  getAccess: async () => 'refused',
  requestAccess: async () => 'refused',
  View: () => null,
};
