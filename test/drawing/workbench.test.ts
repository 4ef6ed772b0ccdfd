import { lookOf } from '@/domain/editor/look';
import { DYES } from '@/domain/puppet/dyes';
import { renderImage } from '@/drawing/renderImage';
import { bakeCloth } from '@/drawing/stagePainter';
import { paintFrame } from '@/drawing/workbench/paintFrame';
import { updateSheets } from '@/drawing/workbench/sheets';
import { brightness, readPixels } from '@/test/support/pixels';
import { DOT, KNIFE, loopRound, openWorkbench } from '@/test/support/workbench';

const coverages = [{ box: { x: 3900, y: 2100, width: 2200, height: 4500 }, pixelsAUnit: 0.1 }];

describe('repainting only what changed gives the picture that a whole repaint does', () => {
  test.each([
    ['a cut', (bench) => bench.stroke(KNIFE, [4400, 4000], [5600, 4300])],
    ['a fallen piece', (bench) => bench.stroke(KNIFE, ...loopRound([5000, 4500], 500))],
    ['a corner cut off', (bench) => bench.stroke(KNIFE, [3800, 5000], [4700, 5000], [4700, 6700])],
    [
      'a dye',
      (bench) => bench.stroke({ tool: 'brush', dye: DYES.green }, [4400, 4000], [5600, 4300]),
    ],
    ['an undo', (bench) => bench.undo()],
  ])('after %s', (_, work) => {
    const bench = openWorkbench('carving');
    bench.stroke(DOT, [5000, 4500]);
    const before = updateSheets(null, lookOf('carving', bench.piece()), coverages);

    work(bench);

    const look = lookOf('carving', bench.piece());
    const [touchedUp, whole] = [before, null].map((earlier) =>
      readPixels(updateSheets(earlier, look, coverages).sheets[0].image).all(),
    );
    const shade = ({ red, alpha }) => (red * alpha) / 255;
    expect(
      whole.filter((pixel, index) => Math.abs(shade(pixel) - shade(touchedUp[index])) > 60),
    ).toEqual([]);
  });
});

describe('a frame', () => {
  const size = { width: 220, height: 450 };
  const onScreen = (x: number, y: number) => [(x - 3900) / 10, (y - 2100) / 10] as const;

  function paint(changes: object) {
    const bench = openWorkbench('carving');
    bench.stroke(DOT, [5000, 4500]);
    const { sheets } = updateSheets(null, lookOf('carving', bench.piece()), coverages);
    const frame = {
      size,
      sheets,
      viewport: { x: -390, y: -210, scale: 0.1 },
      lines: [],
      tip: { kind: 'pencil' },
      backlight: null,
    };
    return readPixels(renderImage(size, (canvas) => paintFrame(canvas, { ...frame, ...changes })));
  }

  const lineAcross = [
    { x: 4400, y: 4500 },
    { x: 5600, y: 4500 },
  ];

  test('shows a cut that is not worked out yet', () => {
    const pixels = paint({ lines: [lineAcross], tip: { kind: 'blade', width: 60 } });

    expect([
      pixels.at(...onScreen(4600, 4500)).alpha,
      pixels.at(...onScreen(4600, 4600)).alpha,
    ]).toEqual([0, 255]);
  });

  test('keeps a moving brush off the holes', () => {
    const pixels = paint({
      lines: [lineAcross],
      tip: { kind: 'dye', width: 60, color: '#0000FF' },
    });

    expect([
      pixels.at(...onScreen(4600, 4500)).blue,
      pixels.at(...onScreen(5000, 4500)).alpha,
    ]).toEqual([255, 0]);
  });

  test('lets the backlight through a hole more than through hide', () => {
    const pixels = paint({ backlight: bakeCloth(size, 1) });

    expect(brightness(pixels.at(...onScreen(5000, 4500)))).toBeGreaterThan(
      brightness(pixels.at(...onScreen(4800, 4500))) + 40,
    );
  });
});
