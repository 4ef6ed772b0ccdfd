import { renderPortrait } from '@/drawing/portrait';
import { blockFigure, blockPath } from '../support/blockFigure';
import { readPixels } from '../support/pixels';

const ALL_BLUE = [{ path: blockPath(0, 0, 10_000, 10_000), color: '#0000FF' }];

test.each([
  { width: 100, height: 300 },
  { width: 300, height: 100 },
])('a portrait of %j holds the whole figure', (size) => {
  const parts = blockFigure().map((part) => ({ ...part, fills: ALL_BLUE }));
  const figure = readPixels(renderPortrait(parts, size))
    .all()
    .flatMap(({ red, blue }, index) =>
      blue > red ? [{ x: index % size.width, y: Math.floor(index / size.width) }] : [],
    );
  const onBorder = figure.filter(
    ({ x, y }) => x === 0 || y === 0 || x === size.width - 1 || y === size.height - 1,
  );

  expect(figure.length).toBeGreaterThan(1000);
  expect(onBorder).toEqual([]);
});
