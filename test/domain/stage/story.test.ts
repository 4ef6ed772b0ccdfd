import fc from 'fast-check';
import { BRANCHING_SCENES, sampleScript } from '@/dev/samples/sampleScript';
import { sceneAfter } from '@/domain/stage/sceneFlow';
import { pageNarration } from '@/domain/stage/subtitles';

describe('Next', () => {
  const { scenes } = sampleScript({
    scenes: [...BRANCHING_SCENES, { narration: 'It was a tiger.' }],
  });

  test('leads to the following scene', () => {
    expect(sceneAfter(scenes, scenes[2].id)).toBe(scenes[3]);
  });

  test('does not run from one path of a fork into the other', () => {
    expect(sceneAfter(scenes, scenes[1].id)).toBeNull();
  });

  test('ends the play after the last scene', () => {
    expect(sceneAfter(scenes, scenes[3].id)).toBeNull();
  });
});

describe('subtitles', () => {
  const room = { widthEm: 10, lines: 2 };

  test('lose nothing but spaces', () => {
    const piece = fc.constantFrom('moon ', '山', '。', '👨‍👩‍👧', '\n', 'x'.repeat(40), 'End. ');
    const keepsAll = fc.property(fc.array(piece, { maxLength: 80, size: 'max' }), (pieces) => {
      expect(pageNarration(pieces.join(''), room).join('').replace(/\s/g, '')).toBe(
        pieces.join('').replace(/\s/g, ''),
      );
    });
    fc.assert(keepsAll, { seed: 1 });
  });

  test('page Chinese, which has no spaces', () => {
    expect(pageNarration('山'.repeat(45), room).map((page) => page.length)).toEqual([20, 20, 5]);
  });

  test('end a page with a sentence where they can', () => {
    expect(pageNarration('The fox ran off. The scholar went after it.', room)[0]).toBe(
      'The fox ran off.',
    );
  });
});
