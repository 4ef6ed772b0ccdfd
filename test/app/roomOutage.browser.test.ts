import { setTimeout as sleep } from 'node:timers/promises';
import { button, startBrowser } from '@/dev/preview/chromium';
import { closedAfterTest } from '@/test/support/cleanUp';
import { meetInLobby, startShow } from '@/test/support/roomScreens';

// Chromium opens one WebSocket to a host at a time, so a try that hangs would block all the rest.
test('a show goes on when its host comes back on another network', async () => {
  const { host, guest, hostLink } = await meetInLobby(closedAfterTest(await startBrowser()));
  await startShow(host, guest);

  hostLink.cut();
  await host.getByText('Reconnecting').waitFor();
  await sleep(500);
  hostLink.restoreOnNewNetwork();
  await host.getByText('Reconnecting').waitFor({ state: 'detached' });
  await button(host, 'Enter the forest').click();

  expect(await guest.getByText(/^Among the pines/).innerText()).toMatch('something growls');
});
