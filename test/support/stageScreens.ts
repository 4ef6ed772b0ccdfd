import { waitFor } from '@testing-library/react-native';
import type { ScriptSketch } from '@/dev/samples/sampleScript';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import type { CameraAccess } from '@/types/hand';
import { canvasPixels, launchApp, layOut, openTab, tap } from './launchApp';
import { servicesWithPlay } from './phone';
import { findFigure, isRed } from './pixels';

const CLOTH = { width: 400, height: 200 };

/** The performer's own puppet, which is the red one. */
export const findHero = () => findFigure(canvasPixels(CLOTH), isRed);

export async function startSoloShow(answer: CameraAccess, sketch?: ScriptSketch) {
  const camera = createFakeCamera(answer);
  const services = await launchApp({
    ...(await servicesWithPlay(sketch)),
    camera,
    captureView: jest.fn(async () => Uint8Array.of(1)),
    openSystemSettings: jest.fn(),
  });
  await openTab('Stage');
  await tap('Perform');
  await tap('Solo');
  await tap(/^The Mountain Road/);
  await tap('Start the show');
  await layOut({ width: 418, height: 218 });
  await waitFor(findHero);
  if (answer === 'granted') await tap('Got it');
  return { camera, services };
}
