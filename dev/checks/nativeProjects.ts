// Checks what `expo prebuild` wrote: the camera is the only thing that users are asked for.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const GRANTED_WITHOUT_ASKING = ['INTERNET', 'VIBRATE'];

const read = (path: string): string => readFileSync(path, 'utf8');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const askedOnAndroid = [
  ...manifest.matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g),
]
  .filter(
    ([tag, name]) => !tag.includes('tools:node="remove"') && !GRANTED_WITHOUT_ASKING.includes(name),
  )
  .map(([, name]) => name);
assert.deepEqual(askedOnAndroid, ['CAMERA']);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m);

// A development build asks to find Metro on the local network; a build phase takes that out of a release.
const askedOnIos = read('ios/Lamphide/Info.plist').match(/\w+UsageDescription/g);
assert.deepEqual(askedOnIos, ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
assert.match(
  read('ios/Lamphide.xcodeproj/project.pbxproj'),
  /Strip Local Network Keys for Release/,
);

console.log('A release asks for the camera and nothing else.');
