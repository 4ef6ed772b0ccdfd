import type { Page } from 'playwright-core';
import { button, type PreviewBrowser } from '@/dev/preview/chromium';
import { closedAfterTest } from './cleanUp';
import { startCuttableLink } from './cuttableLink';
import { servicesWithPlay } from './phone';
import { startServer } from './server';

const SMALL_LANDSCAPE = { width: 640, height: 360 };

export const role = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });

async function openRoomEntry(page: Page, nickname: string) {
  await page.getByRole('tab', { name: 'Stage' }).click();
  await button(page, 'Perform').click();
  await button(page, 'Room').click();
  await page.getByLabel('Nickname').fill(nickname);
}

/** Two phones in one lobby, on the real server. The host plays Hero, the red puppet. */
export async function meetInLobby(browser: PreviewBrowser) {
  const { url } = await startServer();
  const hostLink = closedAfterTest(await startCuttableLink(url));
  const host = closedAfterTest(
    await browser.openPhone({ serverUrl: hostLink.url, holding: await servicesWithPlay() }),
  );
  const guest = closedAfterTest(await browser.openPhone({ serverUrl: url }));

  await Promise.all([openRoomEntry(host, 'Nainai'), openRoomEntry(guest, '小明')]);
  await host.getByRole('radio', { name: 'Host a room' }).click();
  await host.getByRole('radio', { name: /^The Mountain Road/ }).click();
  await button(host, 'Open the room').click();
  await role(host, 'Hero').click();

  await guest
    .getByLabel('Room code')
    .fill((await host.getByText(/^[A-Z\d]{6}$/).innerText()).toLowerCase());
  await button(guest, 'Join').click();
  await guest.getByText('Played by Nainai').waitFor();
  return { host, guest, hostLink };
}

/** The guest takes Rival, the green puppet, and the host starts. Both move by drag. */
export async function startShow(host: Page, guest: Page) {
  await role(guest, 'Rival').click();
  await host.getByText('Ready · Rival').waitFor();
  await button(host, 'Start the show').click();
  for (const page of [host, guest]) {
    await page.setViewportSize(SMALL_LANDSCAPE);
    await button(page, 'Drag instead').click();
  }
}
