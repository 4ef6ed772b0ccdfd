import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'app.lamphide';
const NIGHT = '#1A100B';

// Android allows AsyncStorage 6 MB in all, which one densely carved puppet would fill.
const RECORD_STORAGE_MB = 2048;

const withRoomForPuppets: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(RECORD_STORAGE_MB),
    );
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Lamphide',
  slug: 'lamphide',
  scheme: 'lamphide',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // Each screen chooses its own orientation, in app/Navigator.tsx.
  orientation: 'default',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NIGHT },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: NIGHT },
    ],
    [
      'react-native-vision-camera',
      {
        cameraPermissionText:
          'Lamphide watches your hand to move the puppet. The picture never leaves your phone.',
        enableLocation: false,
      },
    ],
  ],
};

export default withRoomForPuppets(config);
