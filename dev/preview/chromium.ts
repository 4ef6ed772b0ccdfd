import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Locator, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';
import type { MemoryServices } from '@/dev/memory/memoryServices';

const PORTRAIT = { width: 390, height: 844 };

function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const found =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

async function copyStorage(page: Page, { records, files }: MemoryServices): Promise<void> {
  const stored = {
    records: [...records.contents],
    files: [...files.contents].map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString('base64'),
    ]),
  };
  // As text, because a compiled function would lean on helpers that the page does not have.
  await page.evaluate(`(async ({ records, files }) => {
    for (const [key, value] of records) await lamphide.records.setItem(key, value);
    for (const [path, base64] of files) {
      await lamphide.files.write(path, Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
    }
  })(${JSON.stringify(stored)})`);
}

const appIsOpen = (page: Page): Promise<void> =>
  page.getByRole('tab', { name: 'Workshop' }).waitFor();

interface PhoneOptions {
  /** A phone in memory whose records and files this one starts with. */
  holding?: MemoryServices;
  serverUrl?: string;
  viewport?: typeof PORTRAIT;
  deviceScaleFactor?: number;
  permissions?: string[];
}

export interface PreviewBrowser {
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  close: () => Promise<void>;
}

/** Serves the preview and starts Chromium. Each `openPhone` is a browser context of its own. */
export async function startBrowser(args: string[] = []): Promise<PreviewBrowser> {
  const site = createServer(sirv('dev/.cache/preview', { dev: true })).listen(0, '127.0.0.1');
  await once(site, 'listening');
  const previewUrl = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', ...args],
  });

  return {
    async openPhone({ holding, serverUrl = 'http://127.0.0.1:1', ...device }: PhoneOptions = {}) {
      const context = await browser.newContext({ viewport: PORTRAIT, hasTouch: true, ...device });
      context.setDefaultNavigationTimeout(90_000);
      const page = await context.newPage();
      await page.goto(`${previewUrl}/?server=${encodeURIComponent(serverUrl)}`);
      await appIsOpen(page);
      if (holding) {
        await copyStorage(page, holding);
        await page.reload();
        await appIsOpen(page);
      }
      return page;
    },

    async close() {
      await browser.close();
      site.close();
    },
  };
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}
