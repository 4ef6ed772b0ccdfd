import { waitFor } from '@testing-library/react-native';
import { tap } from '@/test/support/launchApp';
import { drawAcross, isCutAcross, startCarving } from '@/test/support/workshopScreens';

const HEIGHTS = [150, 220, 290];

test('of three strokes, two undos leave one, and redo restores the next', async () => {
  await startCarving();
  for (const y of HEIGHTS) await drawAcross(y);
  await waitFor(() => expect(HEIGHTS.map(isCutAcross)).toEqual([true, true, true]));

  await tap('Undo');
  await tap('Undo');
  await waitFor(() => expect(HEIGHTS.map(isCutAcross)).toEqual([true, false, false]));

  await tap('Redo');
  await waitFor(() => expect(HEIGHTS.map(isCutAcross)).toEqual([true, true, false]));
});
