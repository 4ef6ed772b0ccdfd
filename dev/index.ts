import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia's modules read CanvasKit as they load.
  require('./preview/startPreview').startPreview(),
);
