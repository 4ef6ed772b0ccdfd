import { screen } from '@testing-library/react-native';
import { startSoloShow } from '@/test/support/stageScreens';

const OVER_CHOICE_2 = { at: { x: 0.75, y: 0 } };

test('a hand held over choice 2 for 1.5 s loads the linked scene', async () => {
  const { camera } = await startSoloShow('granted');
  camera.show({ at: { x: 0.75, y: 0.5 } }, 500);

  camera.show(OVER_CHOICE_2, 1480);
  expect(screen.getByText(/a fork in the mountain road/)).toBeOnTheScreen();

  camera.show(OVER_CHOICE_2, 80);
  expect(await screen.findByText('Among the pines, something growls.')).toBeOnTheScreen();
});
