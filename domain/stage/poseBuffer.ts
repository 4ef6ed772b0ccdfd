import { clamp } from '@/domain/numbers';
import type { Pose } from '@/types/pose';
import { mixPoses } from './mixPoses';

const POSE_INTERVAL_MS = 1000 / 15;

/** The link is judged on this many poses: about eight seconds of movement. */
const POSES_REMEMBERED = 120;
const SHARE_IN_TIME = 0.95;
/** The most that a bad link may add. Poses later than this are skipped, not replayed. */
const MAX_EXTRA_LAG_MS = 200;
/** Playback runs at most this much fast or slow while the lag adjusts, which the eye misses. */
const MAX_SPEED_CHANGE = 0.1;
/** A longer gap between two poses means that the puppet stood still. */
const PAUSE_MS = 250;

interface TimedPose {
  /** By the sender's clock. */
  sentAtMs: number;
  pose: Pose;
}

/** Turns one sender's poses, which arrive unevenly, into smooth movement. */
export interface PoseBuffer {
  add: (pose: Pose, sentAtMs: number, nowMs: number) => void;
  /** Null until a pose has arrived. When poses stop, the last one is kept. */
  read: (nowMs: number) => Pose | null;
}

/** The least lag at which nearly all of the recent poses would have been in time. */
function chooseLag(neededLagsMs: number[]): number {
  const sorted = [...neededLagsMs].sort((a, b) => a - b);
  const enough = sorted[Math.floor(SHARE_IN_TIME * sorted.length)];
  return Math.min(enough, sorted[0] + MAX_EXTRA_LAG_MS);
}

/**
 * Playback trails our clock by a lag. The lag takes in the unknown gap between the two phones'
 * clocks, so they are never compared.
 */
export function createPoseBuffer(): PoseBuffer {
  let poses: TimedPose[] = [];
  let neededLagsMs: number[] = [];
  let wantedLagMs = 0;
  let lagMs = Infinity;
  let lastReadMs = 0;

  function add(pose: Pose, sentAtMs: number, nowMs: number): void {
    const last = poses.at(-1);
    if (last && sentAtMs <= last.sentAtMs) {
      // The sender's app has restarted, and its clock with it.
      poses = [];
      neededLagsMs = [];
    } else if (last && sentAtMs - last.sentAtMs > PAUSE_MS) {
      poses.push({ sentAtMs: sentAtMs - POSE_INTERVAL_MS, pose: last.pose });
    }
    // A pose is in time if it arrives before playback leaves the one before it.
    const neededAtMs = poses.at(-1)?.sentAtMs ?? sentAtMs - POSE_INTERVAL_MS;
    neededLagsMs = [...neededLagsMs, nowMs - neededAtMs].slice(-POSES_REMEMBERED);
    wantedLagMs = chooseLag(neededLagsMs);
    poses = [...poses, { sentAtMs, pose }].slice(-POSES_REMEMBERED);
  }

  function adjustLag(nowMs: number): void {
    const step = Math.max(0, nowMs - lastReadMs) * MAX_SPEED_CHANGE;
    const isFarOff = Math.abs(wantedLagMs - lagMs) > MAX_EXTRA_LAG_MS;
    lagMs = isFarOff ? wantedLagMs : clamp(wantedLagMs, lagMs - step, lagMs + step);
    lastReadMs = nowMs;
  }

  function read(nowMs: number): Pose | null {
    if (poses.length === 0) return null;
    adjustLag(nowMs);
    const playbackMs = nowMs - lagMs;
    while (poses.length > 1 && poses[1].sentAtMs <= playbackMs) poses.shift();

    const [from, to] = poses;
    if (!to || playbackMs <= from.sentAtMs) return from.pose;
    const share = (playbackMs - from.sentAtMs) / (to.sentAtMs - from.sentAtMs);
    return mixPoses(from.pose, to.pose, share);
  }

  return { add, read };
}
