import { frameOf, resizeFrame, SENSORS } from '@/dev/track/sensor';
import { handTilt } from '@/domain/hand/landmarks';
import { createFrameReader } from '@/services/camera/frameReader';
import { madeUpHand } from '@/test/fakes/madeUpHand';
import { inOwnRuntime, plainFunctionsIn } from '@/test/support/worklets';

const ANCHOR_COUNT = 2016;

/** A black scene with a red quarter at its top left. In a mirror, that is the top right. */
function sceneOf(width: number, height: number) {
  const isRed = (pixel: number) => pixel % width < width / 2 && pixel / width < height / 2;
  return {
    width,
    height,
    pixels: new Uint8Array(width * height * 3).map((_, index) =>
      index % 3 === 0 && isRed(index / 3) ? 255 : 0,
    ),
  };
}

const SCENE = sceneOf(80, 60);

/** The palm model's answer for palms in the middle row of its fine grid. */
function palmOutputs(palms) {
  const [boxes, logits] = [
    new Float32Array(ANCHOR_COUNT * 18),
    new Float32Array(ANCHOR_COUNT).fill(-9),
  ];
  for (const { column, isHanging } of palms) {
    const anchor = (12 * 24 + column) * 2;
    const wristY = isHanging ? -10 : 10;
    logits[anchor] = 3;
    boxes.set([0, 0, 20, 20, 0, wristY, 0, 0, 0, -wristY], anchor * 18);
  }
  return [boxes.buffer, logits.buffer];
}

/** The landmark model's answer for a hand in the middle of its crop. */
function handOutputs({ side = 'right', tilt = 0, presence = 0.9 } = {}) {
  const [wrist, ...others] = madeUpHand({ tilt, palmPx: 70 });
  const xyz = [wrist, ...others].flatMap(({ x, y }) => [112 + x - wrist.x, 170 + y - wrist.y, 0]);
  return [xyz, [presence], [side === 'left' ? 0.9 : 0.1]].map(
    (values) => Float32Array.from(values).buffer,
  );
}

function startReader({ sensor = SENSORS[0], palms = [{ column: 12 }], handedness = 'right' } = {}) {
  const palm = jest.fn(() => palmOutputs(palms));
  const landmarks = jest.fn(() => handOutputs());
  const [resize, report] = [jest.fn(resizeFrame), jest.fn()];
  const boxed = (runSync) => ({ unbox: () => ({ runSync }) });
  const models = { palm: boxed(palm), landmarks: boxed(landmarks) };
  const worklet = createFrameReader({ models, resize, report, mounting: sensor, handedness });
  const onCameraThread = inOwnRuntime(worklet);
  return {
    palm,
    landmarks,
    resize,
    report,
    worklet,
    read(timeMs = 0, scene = SCENE) {
      onCameraThread(frameOf(scene, sensor, timeMs));
      return report.mock.lastCall[0];
    },
  };
}

test('every function that the frame processor captures is a worklet, or native', () => {
  expect(plainFunctionsIn(startReader().worklet).sort()).toEqual([
    'worklet.models.landmarks.unbox',
    'worklet.models.palm.unbox',
    'worklet.report',
    'worklet.resize',
  ]);
});

test.each(SENSORS)(
  'the models see a mirror’s view on $platform, $orientation, landscape screen $isLandscape, mirrored $isMirrored',
  (sensor) => {
    const { read, palm } = startReader({ sensor });

    const { frame } = read();

    const input = new Float32Array(palm.mock.lastCall[0][0]);
    const redAt = (x: number, y: number) => input[(y * 192 + x) * 3];
    expect([redAt(48, 60), redAt(144, 60), redAt(48, 132), redAt(144, 132)]).toEqual([0, 1, 0, 0]);
    expect(frame).toEqual({ width: 80, height: 60 });
  },
);

test('the channels reach the models as red, green, blue, from 0 to 1', () => {
  const { read, resize, palm } = startReader();

  read();

  expect(resize.mock.lastCall[1]).toMatchObject({ pixelFormat: 'rgb', dataType: 'uint8' });
  expect([...new Float32Array(palm.mock.lastCall[0][0], (60 * 192 + 144) * 3 * 4, 3)]).toEqual([
    1, 0, 0,
  ]);
});

test('each model gets an input of just its size', () => {
  const { read, palm, landmarks } = startReader();

  read();

  expect([palm, landmarks].map((model) => model.mock.lastCall[0][0].byteLength)).toEqual([
    192 * 192 * 3 * 4,
    224 * 224 * 3 * 4,
  ]);
});

test('a large frame is shrunk with its shape kept, so that the plugin crops nothing', () => {
  expect(startReader().read(0, sceneOf(1280, 720)).frame).toEqual({ width: 640, height: 360 });
});

test.each(['android', 'ios'])('time is in milliseconds on %s', (platform) => {
  const sensor = SENSORS.find((each) => each.platform === platform);

  expect(startReader({ sensor }).read(5_000).timeMs).toBe(5_000);
});

test('a frame that was taken while the last was being read is skipped', () => {
  const { read, report } = startReader();

  read(1_000);
  read(1_000.5);

  expect(report).toHaveBeenCalledTimes(1);
});

test('one model runs a frame while the chosen hand is followed', () => {
  const { read, palm, landmarks } = startReader();

  for (const timeMs of [0, 5_000, 10_000]) read(timeMs);

  expect([palm.mock.calls.length, landmarks.mock.calls.length]).toEqual([1, 3]);
});

test('a hanging hand is not followed', () => {
  expect(startReader({ palms: [{ column: 12, isHanging: true }] }).read().landmarks).toBeNull();
});

test('the only raised hand is followed, whichever was chosen', () => {
  expect(startReader({ handedness: 'left' }).read().landmarks).toHaveLength(21);
});

test('while the other hand is followed, the chosen one is looked for again', () => {
  const { read, palm } = startReader({ handedness: 'left' });

  read(0);
  read(5_000);

  expect(palm).toHaveBeenCalledTimes(2);
});

test.each([
  ['left', -20],
  ['right', 20],
])('of two raised hands, the %s one is followed when it is chosen', (handedness, tilt) => {
  const { read, landmarks } = startReader({ handedness, palms: [{ column: 5 }, { column: 18 }] });
  landmarks
    .mockReturnValueOnce(handOutputs({ side: 'left', tilt: -20 }))
    .mockReturnValueOnce(handOutputs({ side: 'right', tilt: 20 }));

  expect(handTilt(read().landmarks)).toBeCloseTo(tilt);
});
