import { render, screen, waitFor } from '@testing-library/react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { phoneCamera } from '@/services/camera/phoneCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(() => null, { requestCameraPermission: jest.fn() }),
  createFrameProcessor: (frameProcessor) => ({ frameProcessor }),
  useCameraDevice: jest.fn(() => ({ position: 'front' })),
  useCameraFormat: () => ({}),
}));
jest.mock('react-native-worklets-core', () => ({ useRunOnJS: (callback) => callback }));
jest.mock('vision-camera-resize-plugin', () => ({ createResizePlugin: () => ({}) }));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: { box: (model) => model } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn(async () => ({})) }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }),
  },
}));
jest.mock('@/assets/models/hand_landmark_lite.tflite', () => 'landmarks');
jest.mock('@/assets/models/palm_detection_lite.tflite', () => 'palm');

function showCamera() {
  const onFailure = jest.fn();
  render(
    <phoneCamera.View
      isActive
      isPictureShown={false}
      handedness="right"
      onSighting={() => {}}
      onFailure={onFailure}
    />,
  );
  return onFailure;
}

const cameraProps = () => waitFor(() => screen.UNSAFE_getByType(Camera).props);

// This comes first, as models that have once loaded are kept.
test('a model that fails to load is reported', async () => {
  jest.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error('No such file'));

  const onFailure = showCamera();

  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('no-model'));
});

test('the models are loaded from their copies on disk', async () => {
  showCamera();
  await cameraProps();

  expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///landmarks' }, []);
});

test('on stage the camera shows, photographs and records nothing', async () => {
  showCamera();

  const { preview, photo, video, audio } = await cameraProps();

  expect([preview, photo, video, audio]).toEqual([false, undefined, undefined, undefined]);
});

test('a phone with no front camera is reported', async () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);

  const onFailure = showCamera();

  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('no-camera'));
});

test('a denied permission is a refusal', async () => {
  jest.mocked(Camera.requestCameraPermission).mockResolvedValue('denied');

  expect(await phoneCamera.requestAccess()).toBe('refused');
});
