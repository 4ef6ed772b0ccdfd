import SkiaEnvironment from '@shopify/react-native-skia/jestEnv';

/**
 * Skia's own environment, mended for gradients. CanvasKit is loaded outside Jest's sandbox, and
 * refuses a list of colours that was made inside it.
 */
export default class extends SkiaEnvironment {
  async setup() {
    await super.setup();
    const { Shader } = this.global.CanvasKit;
    for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
      const make = Shader[name];
      Shader[name] = (from, to, colors, ...rest) => make(from, to, Array.from(colors), ...rest);
    }
  }
}
