import { startBrowser } from '@/dev/preview/chromium';
import { closedAfterTest } from '@/test/support/cleanUp';
import { meetInLobby, role } from '@/test/support/roomScreens';

test('the role that the host has taken is disabled for the guest', async () => {
  const { guest } = await meetInLobby(closedAfterTest(await startBrowser()));

  expect([await role(guest, 'Hero').isDisabled(), await role(guest, 'Rival').isDisabled()]).toEqual(
    [true, false],
  );
});
