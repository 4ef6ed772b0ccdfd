import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';
import { NitroModules, type BoxedHybridObject } from 'react-native-nitro-modules';
import landmarksFile from '@/assets/models/hand_landmark_lite.tflite';
import palmFile from '@/assets/models/palm_detection_lite.tflite';
import type { HandModels } from '@/types/hand';

/** Boxed, so that it can be carried into the camera's own JavaScript runtime. */
export type BoxedModel = BoxedHybridObject<TensorflowModel>;

async function loadModel(file: number): Promise<BoxedModel> {
  // In an Android release build, fast-tflite cannot open a bundled asset, only a copy on disk.
  const { localUri } = await Asset.fromModule(file).downloadAsync();
  if (!localUri) throw new Error('A hand model could not be unpacked.');
  return NitroModules.box(await loadTensorflowModel({ url: localUri }, []));
}

let loaded: HandModels<BoxedModel> | undefined;

export async function loadHandModels(): Promise<HandModels<BoxedModel>> {
  loaded ??= { palm: await loadModel(palmFile), landmarks: await loadModel(landmarksFile) };
  return loaded;
}
