/** Await this before importing anything that draws. */
export { LoadSkiaWeb as loadSkia } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
