import { button, startBrowser } from '@/dev/preview/chromium';
import { quickGenerator } from '@/test/fakes/generators';
import { closedAfterTest } from '@/test/support/cleanUp';
import { eventually } from '@/test/support/eventually';
import { startServer } from '@/test/support/server';

test('Generate brings a backdrop, and selects it', async () => {
  const { url } = await startServer({ generator: quickGenerator });
  const page = await closedAfterTest(await startBrowser()).openPhone({ serverUrl: url });
  await page.getByRole('tab', { name: 'Scripts' }).click();
  await button(page, 'Create').click();
  await button(page, 'Add scene').click();
  await page.getByLabel('Scene prompt').fill('A stone bridge');

  await button(page, 'Generate backdrop').click();

  const picture = page.getByRole('radio', { name: 'Backdrop 1', checked: true }).locator('img');
  await eventually(async () =>
    expect(await picture.evaluate((image) => image.naturalWidth)).toBe(896),
  );
});
