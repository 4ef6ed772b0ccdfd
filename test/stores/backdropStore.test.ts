import { createMemoryServices } from '@/dev/memory/memoryServices';
import { sampleScript } from '@/dev/samples/sampleScript';
import { quickGenerator, silentGenerator } from '@/test/fakes/generators';
import { eventually } from '@/test/support/eventually';
import { startPhone } from '@/test/support/phone';
import { startServer } from '@/test/support/server';

async function openScene(paint = quickGenerator) {
  const generator = jest.fn(paint);
  const { url } = await startServer({ generator });
  const phone = await startPhone(createMemoryServices(url));
  const script = sampleScript({
    premise: 'A fox tale',
    scenes: [{ narration: '', prompt: '月下石桥' }],
  });
  phone.scripts.getState().add(script);
  const address = { scriptId: script.id, sceneId: script.scenes[0].id };
  return {
    phone,
    generator,
    generate: (replacedIndex?: number) =>
      phone.backdrops.getState().generate(address, replacedIndex),
    cancel: () => phone.backdrops.getState().cancel(address),
    scene: () => phone.scripts.getState().scripts[0].scenes[0],
    failure: () => phone.backdrops.getState().failures[address.sceneId],
    filePaths: () => [...phone.services.files.contents.keys()],
    isPainting: () => eventually(() => expect(generator).toHaveBeenCalled()),
  };
}

afterEach(() => jest.restoreAllMocks());

test('the prompt is the premise, the scene prompt, the style words and the suffix', async () => {
  const { generate, generator } = await openScene();

  await generate();

  expect(generator.mock.calls[0][0]).toBe(
    'A fox tale, 月下石桥, Chinese ink wash painting, soft mist, rice paper, shadow puppet stage backdrop, no people',
  );
});

test('each new backdrop is kept on the phone and selected', async () => {
  const { generate, scene, filePaths } = await openScene();

  await generate();
  await generate();

  expect(scene()).toMatchObject({
    genState: 'done',
    selectedBackdrop: 1,
    backdropPaths: filePaths(),
  });
});

test('a fifth backdrop takes the place of the chosen one', async () => {
  const { phone, generate, scene, filePaths } = await openScene();
  for (let count = 0; count < 4; count++) await generate();
  const [first, , third, fourth] = filePaths();

  await generate(1);
  await phone.saved();

  expect(filePaths()).toEqual([first, third, fourth, scene().backdropPaths[1]]);
});

test('a result that comes after Cancel is dropped', async () => {
  const { phone, generate, cancel, scene, filePaths } = await openScene();
  const { write } = phone.services.files;
  jest
    .spyOn(phone.services.files, 'write')
    .mockImplementation((...file) => write(...file).then(cancel));

  await generate();

  expect([scene().genState, filePaths()]).toEqual(['idle', []]);
});

test('Cancel stops the request at the generator', async () => {
  const { generate, cancel, generator, isPainting } = await openScene(silentGenerator);
  void generate();
  await isPainting();

  cancel();

  await eventually(() => expect(generator.mock.calls[0][1].aborted).toBe(true));
});

test('a request that is never answered fails after 60 s', async () => {
  const { generate, scene, isPainting } = await openScene(silentGenerator);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const generating = generate();
  await isPainting();

  const [sixtySecondsPass] = timers.mock.calls.find(([, delayMs]) => delayMs === 60_000)!;
  sixtySecondsPass();
  await generating;

  expect(scene().genState).toBe('failed');
});

test('a refusal is put in words', async () => {
  const { generate, failure } = await openScene(() => Promise.reject(new Error('Out of memory')));

  await generate();

  expect(failure()).toBe('The backdrop could not be painted. Try again.');
});

test('a refused token is replaced without a word', async () => {
  const { phone, generate, scene } = await openScene();
  await phone.services.secrets.set(
    'credentials',
    JSON.stringify({ token: 'stale', memberId: 'old' }),
  );

  await generate();

  expect(scene().genState).toBe('done');
});

test('a scene found pending at launch has failed', async () => {
  const { phone, generate, cancel, isPainting } = await openScene(silentGenerator);
  void generate();
  await isPainting();

  const restarted = await phone.restart();
  cancel();

  expect(restarted.scripts.getState().scripts[0].scenes[0].genState).toBe('failed');
});
