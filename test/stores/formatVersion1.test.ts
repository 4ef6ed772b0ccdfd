// The fixture is a phone's storage as the first release wrote it. It must never be edited.
import { createMemoryServices } from '@/dev/memory/memoryServices';
import { remainingHide } from '@/domain/puppet/hide';
import library from '@/test/fixtures/library-format-1.json';
import { startPhone } from '@/test/support/phone';

let phone, puppets;

function storedUnder(prefix: string) {
  return Object.entries(library.records)
    .filter(([key]) => key.startsWith(prefix))
    .map(([, text]) =>
      JSON.parse(text, (name, value) => (name === 'formatVersion' ? undefined : value)),
    );
}

beforeAll(async () => {
  const services = createMemoryServices();
  for (const [key, text] of Object.entries(library.records))
    await services.records.setItem(key, text);
  for (const [path, base64] of Object.entries(library.files))
    await services.files.write(path, Buffer.from(base64, 'base64'));
  phone = await startPhone(services);
  const { puppets: summaries, readPuppet } = phone.puppets.getState();
  puppets = await Promise.all(summaries.toReversed().map(({ id }) => readPuppet(id)));
});

test('a puppet at each stage opens with all its parts', () => {
  expect(puppets.map(({ stage }) => stage)).toEqual([
    'pattern',
    'carving',
    'colouring',
    'complete',
  ]);
  expect(puppets).toMatchObject(
    storedUnder('puppet/').map((puppet) => ({
      ...puppet,
      parts: storedUnder(`part/${puppet.id}/`),
    })),
  );
});

test('their cuts make the holes that they made then', () => {
  const holeCounts = puppets.map(
    ({ parts }) => parts.flatMap((part) => remainingHide(part).slice(1)).length,
  );

  expect(holeCounts).toEqual([0, 8, 8, 192]);
});

test('the script opens whole', () => {
  expect(phone.scripts.getState().scripts).toMatchObject(storedUnder('script/'));
});

test('the take opens whole', () => {
  expect(phone.takes.getState().takes).toMatchObject(storedUnder('take/'));
});

test('the settings hold', () => {
  expect(phone.settings.getState().settings).toMatchObject({
    handedness: 'left',
    smoothing: 0.35,
    nickname: '小明',
  });
});

test('every picture is still there', async () => {
  await phone.saved();

  expect([...phone.services.files.contents.keys()]).toEqual(Object.keys(library.files));
});
