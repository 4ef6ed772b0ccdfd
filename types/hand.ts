import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Point, Size } from './geometry';
import type { Handedness } from './settings';

/** One camera frame as the performer would see it in a mirror: upright, and mirrored once. */
export interface HandSighting {
  /** MediaPipe's 21 points in the frame's pixels, or null when no raised hand is seen. */
  landmarks: Point[] | null;
  frame: Size;
  timeMs: number;
}

export type CameraAccess = 'unasked' | 'granted' | 'refused';
export type CameraFailure = 'no-camera' | 'no-model';
export type CameraTrouble = 'refused' | CameraFailure;

export interface HandCameraViewProps {
  isActive: boolean;
  handedness: Handedness;
  /** Shows the mirrored picture, fitted inside the view. The stage leaves it off. */
  isPictureShown: boolean;
  /** Called for every frame that is looked at, with or without a hand. */
  onSighting: (sighting: HandSighting) => void;
  onFailure: (failure: CameraFailure) => void;
  style?: StyleProp<ViewStyle>;
}

export interface HandCamera {
  getAccess: () => Promise<CameraAccess>;
  requestAccess: () => Promise<CameraAccess>;
  /** Runs the front camera and the hand tracker while it is mounted and active. */
  View: ComponentType<HandCameraViewProps>;
}

/** Three bytes a pixel: red, green, blue. Rows run from the top, with no padding. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** One of something for each of the two models: the one that finds palms, and the one that reads a hand. */
export interface HandModels<Model> {
  palm: Model;
  landmarks: Model;
}
