import { button, startBrowser } from '@/dev/preview/chromium';
import { closedAfterTest } from '@/test/support/cleanUp';

const SERVER_URL = 'http://127.0.0.1:1';

test('in flight mode Generate shows a notice and sends nothing, then or later', async () => {
  const page = await closedAfterTest(await startBrowser()).openPhone({ serverUrl: SERVER_URL });
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.reload();
  await page.getByRole('tab', { name: 'Scripts' }).click();
  await button(page, 'Create').click();
  await button(page, 'Add scene').click();
  await page.getByLabel('Scene prompt').fill('A stone bridge');

  await page.context().setOffline(true);
  await button(page, 'Generate backdrop (offline)').click({ force: true });
  expect(await page.getByText('You are offline.').isVisible()).toBe(true);

  await page.context().setOffline(false);
  await button(page, 'Generate backdrop').waitFor();
  expect(requested.filter((url) => url.startsWith(`${SERVER_URL}/`))).toEqual([]);
});
