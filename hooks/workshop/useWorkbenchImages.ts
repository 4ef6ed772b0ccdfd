import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Look } from '@/domain/editor/look';
import { bakeCloth } from '@/drawing/stagePainter';
import { updateTiles, type PaintedLook, type Tile } from '@/drawing/workbench/tiles';
import type { Box, Size } from '@/types/geometry';

/** Frees an image on the UI thread, after the change that stops that thread from drawing it. */
function retire(image: SkImage): void {
  scheduleOnUI(() => {
    'worklet';
    image.dispose();
  });
}

export function useTiles(look: Look, boxes: Box[]): SharedValue<Tile[]> {
  const tiles = useSharedValue<Tile[]>([]);
  const painted = useRef<PaintedLook>(null);

  useEffect(() => {
    const before = painted.current;
    const after = updateTiles(before, look, boxes);
    painted.current = after;
    tiles.set(after.tiles);
    before?.tiles
      .filter((tile) => !after.tiles.includes(tile))
      .forEach(({ image }) => retire(image));
  }, [look, boxes, tiles]);

  useEffect(
    () => () => {
      tiles.set([]);
      painted.current?.tiles.forEach(({ image }) => retire(image));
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
