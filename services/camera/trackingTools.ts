import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';
import { NitroModules, type BoxedHybridObject } from 'react-native-nitro-modules';
import { createResizePlugin, type ResizePlugin } from 'vision-camera-resize-plugin';
import landmarksFile from '@/assets/models/hand_landmark_lite.tflite';
import palmFile from '@/assets/models/palm_detection_lite.tflite';
import type { HandModels } from '@/types/hand';

/** Boxed, so that it can be carried into the camera's own JavaScript runtime. */
type BoxedModel = BoxedHybridObject<TensorflowModel>;

async function loadModel(file: number): Promise<BoxedModel> {
  // In an Android release build, fast-tflite cannot open a bundled asset, only a copy on disk.
  const { localUri } = await Asset.fromModule(file).downloadAsync();
  if (!localUri) throw new Error('A hand model could not be unpacked.');
  return NitroModules.box(await loadTensorflowModel({ url: localUri }, []));
}

export interface TrackingTools {
  models: HandModels<BoxedModel>;
  resize: ResizePlugin['resize'];
}

let loaded: TrackingTools | undefined;

/** Loads them once: on Android a resize plugin, with its megabytes of buffers, is never freed. */
export async function loadTrackingTools(): Promise<TrackingTools> {
  loaded ??= {
    models: { palm: await loadModel(palmFile), landmarks: await loadModel(landmarksFile) },
    resize: createResizePlugin().resize,
  };
  return loaded;
}
