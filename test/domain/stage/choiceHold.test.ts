import { watchChoices } from '@/domain/stage/choiceHold';

const LOW = { x: 0.5, y: 0.8 };
const [FIRST, SECOND, THIRD] = [0, 0.5, 1].map((x) => ({ x, y: 0.1 }));

/** Takes a hand, or none, through its places for so long each, and gives the hold at the end. */
function holdAfter(...stays) {
  const holdAt = watchChoices(3);
  const cursors = stays.flatMap(([cursor, durationMs]) => Array(durationMs / 50).fill(cursor));
  return cursors.map((cursor, frame) => holdAt(cursor, frame * 50)).at(-1);
}

test.each([FIRST, SECOND, THIRD].map((cursor, card) => ({ cursor, card })))(
  'card $card fills in 1.5 s',
  ({ cursor, card }) => {
    expect(holdAfter([LOW, 200], [cursor, 1550])).toEqual({ card, share: 1 });
  },
);

test('a short dropout does not reset the hold', () => {
  expect(holdAfter([LOW, 200], [SECOND, 700], [null, 300], [SECOND, 550])?.share).toBe(1);
});

test('a long dropout starts the hold again', () => {
  expect(holdAfter([LOW, 200], [SECOND, 1000], [null, 1000], [SECOND, 50])?.share).toBe(0);
});

test('moving to another card starts the hold again', () => {
  expect(holdAfter([LOW, 200], [FIRST, 1000], [SECOND, 50])).toEqual({ card: 1, share: 0 });
});

test('a hand that was there before the cards chooses nothing', () => {
  expect(holdAfter([SECOND, 3000])).toBeNull();
});

test('that hand can choose once it has left and come back', () => {
  expect(holdAfter([SECOND, 500], [LOW, 100], [SECOND, 1550])?.share).toBe(1);
});
