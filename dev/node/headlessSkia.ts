// Skia's main entry needs React Native. Node programs (art, benchmarks, tests) reach the same Skia
// through its headless entry, which this folder's tsconfig names. Call `loadSkia` first.
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';

export * from '@shopify/react-native-skia/lib/commonjs/skia/types';
export const { Skia } = getSkiaExports();
