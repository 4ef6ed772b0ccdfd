const { getDefaultConfig } = require('expo/metro-config');
const { z } = require('zod');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tflite');

if (process.env.NODE_ENV === 'production') {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!z.url({ protocol: /^https$/ }).safeParse(serverUrl).success) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_SERVER_URL, set to the https address of your server.',
    );
  }
  // The address is written into the bundle, so a cached build must not bring an old one back.
  config.cacheVersion = serverUrl;
}

module.exports = config;
