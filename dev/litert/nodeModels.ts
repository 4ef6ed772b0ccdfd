import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import type { RunModel } from './asyncTracker';
import { loadLiteRtModels } from './liteRtModels';

// The build without relaxed SIMD, which gives the same numbers on every processor.
const RUNTIME = 'node_modules/@litertjs/core/wasm/litert_wasm_compat_internal';

export function loadNodeModels(): Promise<RunModel> {
  // The script is CommonJS inside an ES package, so Node will neither require nor import it.
  const script = `${readFileSync(`${RUNTIME}.js`, 'utf8')}; return ModuleFactory;`;
  const createWasm = compileFunction(script, ['require', '__dirname'])(require, '.');
  return loadLiteRtModels(createWasm, `${RUNTIME}.wasm`, {
    palm: readFileSync('assets/models/palm_detection_lite.tflite'),
    landmarks: readFileSync('assets/models/hand_landmark_lite.tflite'),
  });
}
