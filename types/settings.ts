export type Handedness = 'left' | 'right';

export interface Settings {
  handedness: Handedness;
  smoothing: number;
  nickname: string;
  hasSeenGestures: boolean;
}
