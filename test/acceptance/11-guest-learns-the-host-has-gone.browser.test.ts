import { startBrowser } from '@/dev/preview/chromium';
import { closedAfterTest } from '@/test/support/cleanUp';
import { meetInLobby, startShow } from '@/test/support/roomScreens';

test('when the host vanishes mid-show, the guest sees "Performance ended" within 10 s', async () => {
  const { host, guest, hostLink } = await meetInLobby(closedAfterTest(await startBrowser()));
  await startShow(host, guest);

  hostLink.cut();
  const ended = guest.waitForFunction(
    'document.body.innerText.includes("Performance ended")',
    null,
    { timeout: 10_000, polling: 50 },
  );
  await Promise.all([ended, host.close()]);

  expect(await guest.getByText('The host’s phone has lost its connection.').isVisible()).toBe(true);
});
