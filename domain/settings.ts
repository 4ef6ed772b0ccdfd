import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  handedness: 'right',
  smoothing: 0.5,
  nickname: '',
  hasSeenGestures: false,
};
