import { BRANCHING_SCENES, sampleScript } from '@/dev/samples/sampleScript';
import { moveScene, removeScene } from '@/domain/script/edit';
import { startPhone } from '@/test/support/phone';

let phone, script;
const stored = () => phone.scripts.getState().scripts[0];
const filePaths = () => [...phone.services.files.contents.keys()];

beforeEach(async () => {
  phone = await startPhone();
  script = sampleScript({
    scenes: BRANCHING_SCENES.map((scene, index) => ({
      ...scene,
      backdropPath: `backdrops/${index}.jpg`,
    })),
  });
  for (const { backdropPaths } of script.scenes)
    await phone.services.files.write(backdropPaths[0], new Uint8Array(1));
  phone.scripts.getState().add(script);
});

async function editAndRestart(change) {
  phone.scripts.getState().edit(script.id, change);
  phone = await phone.restart();
}

test('reordering scenes keeps their branches', async () => {
  await editAndRestart((current) => moveScene(current, 0, 2));

  expect(stored().scenes[2]).toEqual({ ...script.scenes[0], order: 2 });
});

test('deleting a scene removes the branches to it', async () => {
  await editAndRestart((current) => removeScene(current, script.scenes[1].id));

  expect(stored().scenes[0].branches).toMatchObject([{ label: 'Enter the forest' }]);
});

test('deleting a scene removes its pictures', async () => {
  await editAndRestart((current) => removeScene(current, script.scenes[1].id));

  expect(filePaths()).toEqual(['backdrops/0.jpg', 'backdrops/2.jpg']);
});

test('deleting a script leaves no record or file', async () => {
  phone.scripts.getState().remove(script.id);
  await phone.saved();

  expect([...phone.services.records.contents.keys(), ...filePaths()]).toEqual([]);
});

test('the pictures of a script that cannot be read are kept', async () => {
  await phone.saved();
  phone.services.records.contents.set(`script/${script.id}`, '{');

  await (await phone.restart()).saved();

  expect(filePaths()).toHaveLength(3);
});

test('a script too large to be read back is reported as not saved, and the stored one stays', async () => {
  await phone.saved();
  const { scenes } = sampleScript({ scenes: Array(120).fill({ narration: '👨‍👩‍👧'.repeat(1000) }) });

  phone.scripts.getState().edit(script.id, (current) => ({ ...current, scenes }));

  expect(await phone.saved()).toBe(false);
  await phone.saves.getState().discard();
  expect((await phone.restart()).scripts.getState().scripts).toEqual([script]);
});
