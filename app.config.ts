import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Lamphide', slug: 'lamphide', version: '1.0.0' };

export default config;
