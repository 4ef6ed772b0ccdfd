import type { HandModels } from '@/types/hand';

export interface ModelCall {
  model: keyof HandModels<unknown>;
  input: Float32Array<ArrayBuffer>;
}

/**
 * Work that needs the models but runs none. It yields each call, and is resumed with that model's
 * outputs. So the same code serves the phone, whose models block, and the browser, whose models
 * are awaited. The outputs may be overwritten by the next call.
 */
export type ModelSteps<Result> = Generator<ModelCall, Result, Float32Array[]>;

export function runSteps<Result>(
  steps: ModelSteps<Result>,
  runModel: (call: ModelCall) => Float32Array[],
): Result {
  'worklet';
  let step = steps.next();
  while (!step.done) step = steps.next(runModel(step.value));
  return step.value;
}
