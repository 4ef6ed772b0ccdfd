import { lookOf } from '@/domain/editor/look';
import { DYES } from '@/domain/puppet/dyes';
import { renderImage } from '@/drawing/renderImage';
import { bakeCloth } from '@/drawing/stagePainter';
import { paintFrame } from '@/drawing/workbench/paintFrame';
import { tileBoxes, updateTiles } from '@/drawing/workbench/tiles';
import { brightness, readPixels } from '@/test/support/pixels';
import { DOT, KNIFE, loopRound, openWorkbench } from '@/test/support/workbench';

const size = { width: 440, height: 900 };
const viewport = { x: -780, y: -420, scale: 0.2 };
const boxes = tileBoxes({ x: 4000, y: 2200, width: 2000, height: 4300 }, size, viewport, 1);
const onScreen = (x: number, y: number) => [(x - 3900) / 5, (y - 2100) / 5] as const;

function renderFrame(tiles, changes = {}) {
  const frame = { size, viewport, tiles, lines: [], tip: { kind: 'pencil' }, backlight: null };
  return renderImage(size, (canvas) => paintFrame(canvas, { ...frame, ...changes }));
}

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
    const before = updateTiles(null, lookOf('carving', bench.piece()), boxes);

    work(bench);

    const look = lookOf('carving', bench.piece());
    const [touchedUp, whole] = [before, null].map((earlier) =>
      renderFrame(updateTiles(earlier, look, boxes).tiles).encodeToBase64(),
    );
    expect(touchedUp).toBe(whole);
  });
});

test('under many brush strokes, each undo still shows the one before', () => {
  const bench = openWorkbench('colouring');
  const oneTile = [{ x: 4800, y: 4300, width: 400, height: 400 }];
  const isBlueStroke = (stroke: number) => stroke % 3 === 0;
  let painted = null;
  function showsBlue() {
    painted = updateTiles(painted, lookOf('colouring', bench.piece()), oneTile);
    return readPixels(painted.tiles[0].image).at(128, 128).blue > 128;
  }
  for (let stroke = 0; stroke < 40; stroke++) {
    bench.stroke({ tool: 'brush', dye: isBlueStroke(stroke) ? '#0000FF' : DYES.red }, [
      5000 + stroke,
      4500,
    ]);
  }

  for (let stroke = 39; stroke > 18; stroke--) {
    expect(showsBlue()).toBe(isBlueStroke(stroke));
    bench.undo();
  }
});

describe('a frame', () => {
  function paint(changes: object) {
    const bench = openWorkbench('carving');
    bench.stroke(DOT, [5000, 4500]);
    const { tiles } = updateTiles(null, lookOf('carving', bench.piece()), boxes);
    return readPixels(renderFrame(tiles, changes));
  }

  const lineAcross = [
    { x: 4400, y: 4500 },
    { x: 5600, y: 4500 },
  ];

  test('draws no committed cut as a path', () => {
    const bench = openWorkbench('carving');
    bench.stroke(DOT, [5000, 4500]);
    const { tiles } = updateTiles(null, lookOf('carving', bench.piece()), boxes);

    renderImage(size, (canvas) => {
      const drawPath = jest.spyOn(canvas, 'drawPath');
      paintFrame(canvas, {
        size,
        viewport,
        tiles,
        lines: [lineAcross],
        tip: { kind: 'pencil' },
        backlight: null,
      });
      expect(drawPath).toHaveBeenCalledTimes(1);
    });
  });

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
