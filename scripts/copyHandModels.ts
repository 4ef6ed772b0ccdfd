import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const MODELS_FOLDER = 'assets/models';

// Google publishes MediaPipe's hand models inside its web package, under the Apache License 2.0.
const MODELS = [
  {
    name: 'hand_landmark_lite.tflite',
    source: '@mediapipe/hands/hand_landmark_lite.tflite',
    sha256: 'd7fde8ac11f8ce03f8663775bfc323f4fc9f2a38062b4f4efa142874ef5b2a48',
  },
  {
    name: 'palm_detection_lite.tflite',
    source: '@mediapipe/hands/hands_solution_packed_assets.data',
    fromByte: 2_341_291,
    toByte: 4_326_731,
    sha256: 'e9a4aaddf90dda56a87235303cf00e4c2d3fb28725f68fd88772997dac905c18',
  },
];

mkdirSync(MODELS_FOLDER, { recursive: true });
for (const { name, source, fromByte, toByte, sha256 } of MODELS) {
  const bytes = readFileSync(require.resolve(source)).subarray(fromByte, toByte);
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
    throw new Error(`${source} does not hold the ${name} that the tracker was written for.`);
  }
  writeFileSync(`${MODELS_FOLDER}/${name}`, bytes);
}
