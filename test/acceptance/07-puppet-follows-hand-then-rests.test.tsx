import { screen, waitFor } from '@testing-library/react-native';
import { findHero, startSoloShow } from '@/test/support/stageScreens';

test.each([30, -30])('a right hand tilted by %d° tilts the torso the same way', async (tilt) => {
  const { camera } = await startSoloShow('granted');
  const upright = findHero();

  camera.show({ tilt }, 500);

  await waitFor(() =>
    expect((findHero().lean - upright.lean) * Math.sign(tilt)).toBeGreaterThan(20),
  );
});

test('the puppet rests 1 s after the hand is lowered', async () => {
  const { camera } = await startSoloShow('granted');
  const atRest = findHero();
  camera.show({ tilt: 30 }, 500);
  await waitFor(() => expect(findHero().x).toBeGreaterThan(atRest.x + 50));

  camera.show(null, 960);
  expect(screen.queryByText(/No hand seen/)).toBeNull();
  camera.show(null, 40);
  expect(screen.getByText(/No hand seen/)).toBeOnTheScreen();

  camera.show(null, 2000);
  await waitFor(() =>
    expect(findHero()).toEqual({
      x: expect.closeTo(atRest.x, 0),
      lean: expect.closeTo(atRest.lean, 0),
    }),
  );
});
