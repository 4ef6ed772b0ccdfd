import { clamp } from '@/domain/numbers';
import { MAX_JOINT_DEGREES, REST_POSE } from '@/domain/puppet/skeleton';
import { mixPoses } from '@/domain/stage/mixPoses';
import type { Point } from '@/types/geometry';
import type { HandSighting } from '@/types/hand';
import type { Pose } from '@/types/pose';
import { farArmAngle, nearArmAngle } from './arms';
import { handTilt, WRIST } from './landmarks';
import { nextPinch, NO_PINCH } from './pinch';
import { stagePoint } from './reach';
import { smoothingAlpha } from './smoothing';

const REST_AFTER_MS = 1000;

/** The way back to rest is an ease of about half a second, whatever smoothing is set. */
const REST_SMOOTHING = 0.85;

/** A finger that is uncurling can point wide for a frame. No arm swings as fast as that. */
const MAX_ARM_DEGREES_A_MS = 0.6;

export interface MappedPose {
  pose: Pose;
  isResting: boolean;
  /** Where on the stage the hand is, from 0 to 1 each way. Null in a frame with no hand. */
  cursor: Point | null;
}

export interface PoseMapper {
  step: (sighting: HandSighting) => MappedPose;
}

/** Turns each sighting of a hand into a pose. The puppet starts at `rest`, and goes back to it. */
export function createPoseMapper(smoothing: number, rest: Pose = REST_POSE): PoseMapper {
  let pose = rest;
  let target = rest;
  let pinch = NO_PINCH;
  let steppedAtMs = -Infinity;
  let seenAtMs = -Infinity;

  return {
    step(sighting) {
      const { landmarks, frame, timeMs } = sighting;
      const wasPinchHeld = pinch.phase === 'held';
      pinch = nextPinch(pinch, sighting);

      if (landmarks) {
        seenAtMs = timeMs;
        const isNewPinch = pinch.phase === 'held' && !wasPinchHeld;
        const reach = MAX_ARM_DEGREES_A_MS * (timeMs - steppedAtMs);
        const swing = (from: number, to: number): number => clamp(to, from - reach, from + reach);
        const { upperArmL, upperArmR } = target.angles;
        target = {
          ...rest,
          ...stagePoint(landmarks[WRIST], frame),
          angles: {
            ...rest.angles,
            torso: clamp(handTilt(landmarks), -MAX_JOINT_DEGREES, MAX_JOINT_DEGREES),
            upperArmL: swing(upperArmL, farArmAngle(landmarks)),
            // The index finger is busy during a pinch, so its arm waits.
            upperArmR:
              pinch.phase === 'open' ? swing(upperArmR, nearArmAngle(landmarks)) : upperArmR,
          },
          headTurned: isNewPinch ? !target.headTurned : target.headTurned,
        };
      }

      const isResting = timeMs - seenAtMs >= REST_AFTER_MS;
      if (isResting) target = rest;
      const alpha = smoothingAlpha(isResting ? REST_SMOOTHING : smoothing, timeMs - steppedAtMs);
      pose = mixPoses(pose, target, alpha);
      steppedAtMs = timeMs;
      return { pose, isResting, cursor: landmarks && { x: pose.x, y: pose.y } };
    },
  };
}
