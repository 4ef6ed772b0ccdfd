import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { SERVER_URL } from '@/config/serverUrl';
import { phoneCamera } from '@/services/camera/phoneCamera';
import { captureView } from '@/services/captureView';
import { phoneFiles } from '@/services/files';
import { createPhoneNetwork } from '@/services/network';
import { phoneSecrets } from '@/services/secrets';
import { phoneSharing } from '@/services/sharing';
import type { Services } from '@/types/services';

const services: Services = {
  serverUrl: SERVER_URL,
  records: AsyncStorage,
  files: phoneFiles,
  secrets: phoneSecrets,
  network: createPhoneNetwork(),
  camera: phoneCamera,
  sharing: phoneSharing,
  captureView,
  openSystemSettings: openSettings,
  createId: randomUUID,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
