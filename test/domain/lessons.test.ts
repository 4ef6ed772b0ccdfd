import { existsSync } from 'node:fs';
import { LESSONS } from '@/domain/lessons';

const PICTURE = /!\[.*\]\((.*)\)/g;

describe.each(LESSONS)('the lesson on $title', ({ body, images }) => {
  test('has 250 to 400 words', () => {
    const { length } = body.replace(PICTURE, '').match(/[\p{L}\d][\p{L}\d’,-]*/gu)!;

    expect(length).toBeGreaterThanOrEqual(250);
    expect(length).toBeLessThanOrEqual(400);
  });

  test('shows two bundled pictures', () => {
    const shown = [...body.matchAll(PICTURE)].map(([, name]) => name);

    expect(shown.filter((name) => existsSync(`assets/lessons/${name}.webp`))).toEqual([
      images[0],
      images[1],
    ]);
  });
});
