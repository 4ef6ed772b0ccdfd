import { POSES_A_SECOND } from '@/protocol/limits';
import { roundPose, type SentPose } from '@/protocol/pose';
import type { Pose } from '@/types/pose';

const TURN_MS = 1000 / POSES_A_SECOND;
/** A pose this far into its turn does not push the next turn back, so every fourth frame goes. */
const TURN_SLACK_MS = 8;
/** A still puppet is sent this often, for whoever has come in since it last moved. */
const STILL_REPEAT_MS = 1_000;

export interface PoseSender {
  /** Call it as often as the puppet is drawn. */
  offer: (pose: Pose) => void;
  /** Forgets the pose that is waiting for its turn. */
  stop: () => void;
}

/** Holds poses to the allowed rate. The last pose of a movement always goes. */
export function createPoseSender(send: (pose: SentPose) => void): PoseSender {
  let nextTurnMs = -Infinity;
  let last = { look: '', sentAtMs: -Infinity };
  let newest: Pose;
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(waiting);
    waiting = undefined;
  }

  function sendNewest(): void {
    stop();
    const nowMs = performance.now();
    nextTurnMs = Math.max(nextTurnMs, nowMs - TURN_SLACK_MS) + TURN_MS;

    const untimed = roundPose({ ...newest, t: 0 });
    const look = JSON.stringify(untimed);
    if (look === last.look && nowMs - last.sentAtMs < STILL_REPEAT_MS) return;
    last = { look, sentAtMs: nowMs };
    send({ ...untimed, t: Math.round(nowMs) });
  }

  function offer(pose: Pose): void {
    newest = pose;
    if (performance.now() >= nextTurnMs) sendNewest();
    else waiting ??= setTimeout(sendNewest, Math.ceil(TURN_MS));
  }

  return { offer, stop };
}
