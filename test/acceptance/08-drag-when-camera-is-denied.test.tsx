import { screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { findHero, startSoloShow } from '@/test/support/stageScreens';

test('with the camera denied, the stage explains, and the puppet moves by drag', async () => {
  await startSoloShow('refused');
  const before = findHero();
  expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  expect(screen.getAllByRole('adjustable')).toHaveLength(3);

  fireGestureHandler(getByGestureTestId('body'), [{ translationX: 0 }, { translationX: 60 }]);

  await waitFor(() => expect(findHero().x).toBeCloseTo(before.x + 60, -0.5));
});
