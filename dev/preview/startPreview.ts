import { App } from '@/app/App';
import { SERVER_URL } from '@/config/serverUrl';
import type { Services } from '@/types/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { openBrowserFiles } from './browserFiles';
import { browserNetwork } from './browserNetwork';
import { browserRecords, browserSecrets } from './browserRecords';
import { browserSharing } from './browserSharing';
import { browserCamera } from './camera/browserCamera';
import { captureElement } from './captureElement';

/** Hands the app a browser stand-in for each service of the phone. */
export async function startPreview(): Promise<void> {
  const services: Services = {
    serverUrl: new URLSearchParams(location.search).get('server') ?? SERVER_URL,
    records: browserRecords,
    files: await openBrowserFiles(),
    secrets: browserSecrets,
    network: browserNetwork,
    camera: browserCamera,
    sharing: browserSharing,
    captureView: captureElement,
    openSystemSettings: async () =>
      alert('Allow the camera in the site settings, beside the address bar.'),
    createId: () => crypto.randomUUID(),
  };
  // Browser tests fill and inspect the preview's storage through this.
  Object.assign(window, { lamphide: services });
  registerRootComponent(() => createElement(App, { services }));
}
