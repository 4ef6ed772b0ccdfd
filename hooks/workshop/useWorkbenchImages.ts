import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Look } from '@/domain/editor/look';
import type { PaintedBox } from '@/drawing/paintPart';
import { bakeCloth } from '@/drawing/stagePainter';
import { imagesOf, updateTiles, type PaintedLook } from '@/drawing/workbench/tiles';
import type { Box, Size } from '@/types/geometry';

/** Frees an image on the UI thread, after the change that stops that thread from drawing it. */
function retire(image: SkImage): void {
  scheduleOnUI(() => {
    'worklet';
    image.dispose();
  });
}

export function useTiles(look: Look, boxes: Box[]): SharedValue<PaintedBox[]> {
  const tiles = useSharedValue<PaintedBox[]>([]);
  const painted = useRef<PaintedLook>(null);

  useEffect(() => {
    const before = painted.current;
    const after = updateTiles(before, look, boxes);
    painted.current = after;
    tiles.set(after.tiles.map(({ box, image }) => ({ box, image })));
    const kept = imagesOf(after);
    imagesOf(before)
      .filter((image) => !kept.includes(image))
      .forEach(retire);
  }, [look, boxes, tiles]);

  useEffect(
    () => () => {
      tiles.set([]);
      imagesOf(painted.current).forEach(retire);
      painted.current = null;
    },
    [tiles],
  );

  return tiles;
}

export function useBacklight(size: Size, isOn: boolean): SharedValue<SkImage | null> {
  const backlight = useSharedValue<SkImage | null>(null);

  useEffect(() => {
    if (!isOn) return;
    const cloth = bakeCloth(size, PixelRatio.get());
    backlight.set(cloth);
    return () => {
      backlight.set(null);
      retire(cloth);
    };
  }, [size, isOn, backlight]);

  return backlight;
}
