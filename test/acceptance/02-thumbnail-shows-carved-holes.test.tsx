import { screen } from '@testing-library/react-native';
import { choose, launchApp, tap } from '@/test/support/launchApp';
import { readPixels } from '@/test/support/pixels';
import { arriveAt, drawLine } from '@/test/support/workshopScreens';

async function makeScholar(carveHead: () => Promise<void>) {
  await tap('Create');
  await tap('Template');
  await tap(/^Scholar/);
  await tap('Next');
  await arriveAt('Carving');
  await carveHead();
  await tap('Next');
  await tap('Finish');
  await tap('Done');
}

test('holes carved in the head show in the thumbnail of the complete puppet', async () => {
  const { files } = await launchApp();

  await makeScholar(async () => {});
  await makeScholar(async () => {
    await choose('Punch');
    await choose('Dot');
    await choose('Broad');
    await drawLine([240, 220]);
    await drawLine([260, 270]);
  });

  const thumbnails = [...files.contents].filter(([path]) => path.endsWith('thumbnail.png'));
  const [bare, carved] = thumbnails.map(([, png]) => readPixels(png).all());
  const heightsOfLight = carved.flatMap(({ blue }, index) =>
    blue > bare[index].blue + 50 ? index / carved.length : [],
  );
  expect(heightsOfLight.length).toBeGreaterThan(400);
  expect(Math.max(...heightsOfLight)).toBeLessThan(0.3);
  expect(screen.getByRole('button', { name: 'Scholar 2, Complete' })).toBeOnTheScreen();
});
