import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Look } from '@/domain/editor/look';
import { bakeCloth } from '@/drawing/stagePainter';
import {
  updateSheets,
  type Coverage,
  type PaintedLook,
  type Sheet,
} from '@/drawing/workbench/sheets';
import type { Size } from '@/types/geometry';

/** Frees an image on the UI thread, after the change that stops that thread from drawing it. */
function retire(image: SkImage): void {
  scheduleOnUI(() => {
    'worklet';
    image.dispose();
  });
}

export function useSheets(look: Look, coverages: Coverage[]): SharedValue<Sheet[]> {
  const sheets = useSharedValue<Sheet[]>([]);
  const painted = useRef<PaintedLook>(null);

  useEffect(() => {
    const before = painted.current;
    const after = updateSheets(before, look, coverages);
    painted.current = after;
    sheets.set(after.sheets);
    before?.sheets
      .filter((sheet) => !after.sheets.includes(sheet))
      .forEach(({ image }) => retire(image));
  }, [look, coverages, sheets]);

  useEffect(
    () => () => {
      sheets.set([]);
      painted.current?.sheets.forEach(({ image }) => retire(image));
      painted.current = null;
    },
    [sheets],
  );

  return sheets;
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
