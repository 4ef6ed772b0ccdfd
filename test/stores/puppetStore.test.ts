import { addColouredPuppet, addPlainPuppet, onePixelPictures } from '@/dev/samples/samplePuppet';
import { plainFigure } from '@/domain/puppet/plainFigure';
import { blockPath } from '@/test/support/blockFigure';
import { startPhone } from '@/test/support/phone';

const A_CUT = blockPath(4900, 1500, 5000, 1600);

let phone: Awaited<ReturnType<typeof startPhone>>;
beforeEach(async () => (phone = await startPhone()));
afterEach(() => phone.saves.getState().discard());

const puppets = () => phone.puppets.getState();
const filePaths = () => [...phone.services.files.contents.keys()];

async function cutHead(id: string) {
  const [head] = (await puppets().readPuppet(id)).parts;
  puppets().savePart({ ...head, cutPaths: [A_CUT] });
}

/** Starts afresh on what is stored at this moment, with no chance to finish any write. */
async function forceQuit() {
  jest.restoreAllMocks();
  phone = await startPhone(phone.services);
}

describe('saving', () => {
  test('a stroke writes its own part and nothing else', async () => {
    const id = await addColouredPuppet(phone, 'Scholar', plainFigure());
    await phone.saved();
    const writes = jest.spyOn(phone.services.records, 'setItem');

    await cutHead(id);
    await phone.saved();

    expect(writes.mock.calls.map(([key]) => key)).toEqual([`part/${id}/head`]);
  });

  test('ten dense puppets reopen whole', async () => {
    const cutPaths = Array.from({ length: 3000 }, (_, index) =>
      blockPath(index, index, index + 9, index + 9),
    );
    const dense = plainFigure().map((part) => ({ ...part, cutPaths }));
    for (let count = 0; count < 10; count++) await addColouredPuppet(phone, 'Dense', dense);

    phone = await phone.restart();

    const reopened = await Promise.all(puppets().puppets.map(({ id }) => puppets().readPuppet(id)));
    expect(reopened.flatMap(({ parts }) => parts.map((part) => part.cutPaths.join()))).toEqual(
      Array(70).fill(cutPaths.join()),
    );
  });

  test('no record holds the address of the document directory', async () => {
    await addPlainPuppet(phone);

    expect([...phone.services.records.contents.values()].join()).not.toContain(
      phone.services.files.uriOf(''),
    );
  });

  test('work that could not be written is still there to be worked on', async () => {
    const id = await addColouredPuppet(phone, 'Scholar', plainFigure());
    jest.spyOn(phone.services.records, 'setItem').mockRejectedValue(new Error('Disk full'));

    await cutHead(id);

    expect(await phone.saved()).toBe(false);
    expect((await puppets().readPuppet(id)).parts[0].cutPaths).toEqual([A_CUT]);
  });

  test('a failed write is tried again by itself', async () => {
    const id = await addColouredPuppet(phone, 'Scholar', plainFigure());
    await phone.saved();
    jest.useFakeTimers();
    jest.spyOn(phone.services.records, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await cutHead(id);
    await jest.advanceTimersByTimeAsync(3_000);
    jest.useRealTimers();

    expect(phone.services.records.contents.get(`part/${id}/head`)).toContain(A_CUT);
  });
});

describe('Finish', () => {
  test('writes a PNG for each part, and a thumbnail', async () => {
    const { parts, thumbnailPath } = await puppets().readPuppet(await addPlainPuppet(phone));

    expect(filePaths()).toEqual([...parts.map(({ imagePath }) => imagePath), thumbnailPath]);
  });

  test('cannot be reached by skipping a step', async () => {
    const id = puppets().create({ name: 'New', templateId: null, parts: plainFigure() });

    await expect(puppets().finish(id, onePixelPictures)).rejects.toThrow('after colouring');
  });

  describe('after stepping back', () => {
    let id, before, filesBefore;

    beforeEach(async () => {
      id = await addPlainPuppet(phone);
      puppets().stepBackTo(id, 'colouring');
      await phone.saved();
      [before, filesBefore] = [puppets().puppets, filePaths()];
    });

    test('replaces every picture with one under a new name', async () => {
      await puppets().finish(id, onePixelPictures);

      expect(filePaths().map((path) => filesBefore.includes(path))).toEqual(Array(8).fill(false));
    });

    test('leaves the earlier state whole when a picture cannot be written', async () => {
      const { write } = phone.services.files;
      jest
        .spyOn(phone.services.files, 'write')
        .mockImplementationOnce(write)
        .mockRejectedValue(new Error('Disk full'));

      await expect(puppets().finish(id, onePixelPictures)).rejects.toThrow();

      expect([puppets().puppets, filePaths()]).toEqual([before, filesBefore]);
    });

    test('leaves the earlier state whole when the app is closed half-way', async () => {
      await new Promise((hasStalled) => {
        jest
          .spyOn(phone.services.records, 'setItem')
          .mockImplementation(() => new Promise(() => hasStalled(true)));
        void puppets().finish(id, onePixelPictures);
      });

      await forceQuit();

      expect([puppets().puppets, filePaths()]).toEqual([before, filesBefore]);
    });
  });
});

describe('the list', () => {
  test('a duplicate keeps its pictures when the original is deleted', async () => {
    const id = await addPlainPuppet(phone, 'Scholar');
    await puppets().duplicate(id);

    puppets().remove(id);
    phone = await phone.restart();

    expect(puppets().puppets).toMatchObject([{ name: 'Scholar 2', stage: 'complete' }]);
    expect(filePaths()).toHaveLength(8);
  });

  test('a deleted puppet leaves no record or file', async () => {
    puppets().remove(await addPlainPuppet(phone));
    await phone.saved();

    expect([...phone.services.records.contents.keys(), ...filePaths()]).toEqual([]);
  });
});

describe.each([
  ['damaged', '{"formatVersion":1,"na', 'could not be read'],
  ['too-new', '{"formatVersion":2}', 'newer Lamphide'],
])('a %s record', (fault, text, message) => {
  async function spoil(keyOf: (id: string) => string) {
    const [spoiledId] = [
      await addPlainPuppet(phone, 'Spoiled'),
      await addPlainPuppet(phone, 'Sound'),
    ];
    phone.services.records.contents.set(keyOf(spoiledId), text);
    const storedBefore = [...phone.services.records.contents, ...filePaths()];
    phone = await phone.restart();
    return { spoiledId, storedBefore };
  }

  test('is reported while the other puppets open', async () => {
    await spoil((id) => `puppet/${id}`);

    expect(puppets()).toMatchObject({ faults: [fault], puppets: [{ name: 'Sound' }] });
  });

  test('is left as it is, with its parts and pictures', async () => {
    const { storedBefore } = await spoil((id) => `puppet/${id}`);
    await phone.saved();

    expect([...phone.services.records.contents, ...filePaths()]).toEqual(storedBefore);
  });

  test('of one part keeps its puppet from being edited', async () => {
    const { spoiledId } = await spoil((id) => `part/${id}/legs`);

    await expect(puppets().readPuppet(spoiledId)).rejects.toThrow(message);
  });
});
