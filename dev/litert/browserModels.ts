import landmarksFile from '@/assets/models/hand_landmark_lite.tflite';
import palmFile from '@/assets/models/palm_detection_lite.tflite';
import wasmFile from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { Asset } from 'expo-asset';
import type { RunModel } from './asyncTracker';
import { loadLiteRtModels } from './liteRtModels';

const addressOf = (file: number): string => Asset.fromModule(file).uri;

let loading: Promise<RunModel> | undefined;

export function loadBrowserModels(): Promise<RunModel> {
  loading ??= loadLiteRtModels(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- It is a script without types.
    require('@litertjs/core/wasm/litert_wasm_compat_internal.js'),
    addressOf(wasmFile),
    { palm: addressOf(palmFile), landmarks: addressOf(landmarksFile) },
  );
  return loading;
}
