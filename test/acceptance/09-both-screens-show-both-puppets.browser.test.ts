import { startBrowser } from '@/dev/preview/chromium';
import { closedAfterTest } from '@/test/support/cleanUp';
import { eventually } from '@/test/support/eventually';
import { findFigure, isGreen, isRed, readPixels } from '@/test/support/pixels';
import { meetInLobby, startShow } from '@/test/support/roomScreens';

async function findPuppets(page) {
  const pixels = readPixels(await page.getByRole('img', { name: /^The stage/ }).screenshot());
  return { red: findFigure(pixels, isRed).x, green: findFigure(pixels, isGreen).x };
}

async function dragBody(page, distance: number) {
  const { x, y } = await page.getByLabel('Move the body').boundingBox();
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 22 + distance, y + 22, { steps: 10 });
  await page.mouse.up();
}

test('after the host starts, both screens show both puppets moving', async () => {
  const { host, guest } = await meetInLobby(closedAfterTest(await startBrowser()));
  await startShow(host, guest);
  await eventually(() => findPuppets(guest));
  const start = await eventually(() => findPuppets(host));

  await dragBody(host, 50);
  await dragBody(guest, 50);

  for (const page of [host, guest]) {
    await eventually(async () => {
      const { red, green } = await findPuppets(page);
      expect(Math.min(red - start.red, green - start.green)).toBeGreaterThan(30);
    });
  }
});
