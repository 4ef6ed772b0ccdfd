import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createMemoryFiles } from '@/dev/memory/memoryFiles';
import { captureView } from '@/services/captureView';
import { phoneFiles } from '@/services/files';
import { createPhoneNetwork } from '@/services/network';
import { phoneSecrets } from '@/services/secrets';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

// The phone's store runs on the file system in memory that expo-file-system ships for Jest.
describe.each([
  ['the phone’s files', phoneFiles],
  ['their stand-in', createMemoryFiles()],
])('%s', (_, files) => {
  beforeEach(async () => {
    await files.remove('');
    await files.write('takes/one/a.jpg', Uint8Array.of(1, 2));
    await files.write('takes/two/b.jpg', Uint8Array.of(3));
  });

  test('a second write replaces the first', async () => {
    await files.write('takes/one/a.jpg', Uint8Array.of(9));

    expect([...(await files.read('takes/one/a.jpg'))]).toEqual([9]);
  });

  test('a folder is removed with all that is in it', async () => {
    await files.remove('takes/one');

    expect(await files.list('takes')).toEqual(['two']);
  });

  test('a file is removed alone', async () => {
    await files.remove('takes/one/a.jpg');

    expect([await files.list('takes/one'), await files.list('takes/two')]).toEqual([[], ['b.jpg']]);
  });

  test('a folder that is not there is empty', async () => {
    expect(await files.list('puppets')).toEqual([]);
  });
});

test('deleting everything spares what other libraries keep', async () => {
  const theirs = new File(Paths.document, 'theirs.txt');
  theirs.create();
  await phoneFiles.write('ours.txt', Uint8Array.of(1));

  await phoneFiles.remove('');

  expect(theirs.exists).toBe(true);
});

test('NetInfo is kept from calling out to test the connection', () => {
  createPhoneNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a connection that NetInfo gives as %s counts as online: %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createPhoneNetwork().watch(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('the token is kept out of backups', async () => {
  await phoneSecrets.set('credentials', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', 'token', {
    keychainAccessible: 'this device',
  });
});

test('a snapshot’s temporary file is released once it is read', async () => {
  const snapshot = new File(Paths.cache, 'snapshot.jpg');
  snapshot.write(Uint8Array.of(7));
  jest.mocked(captureRef).mockResolvedValue(snapshot.uri);

  expect([...(await captureView({}))]).toEqual([7]);
  expect(releaseCapture).toHaveBeenCalledWith(snapshot.uri);
});
