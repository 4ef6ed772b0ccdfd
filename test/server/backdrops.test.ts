import fc from 'fast-check';
import sharp from 'sharp';
import { signInAnonymously } from '@/api/auth';
import { plainPrompt } from '@/server/backdrops/plainPrompt';
import { createStableDiffusion } from '@/server/backdrops/stableDiffusion';
import { quickGenerator, silentGenerator, startTxt2ImgServer } from '@/test/fakes/generators';
import { closedAfterTest } from '@/test/support/cleanUp';
import { eventually } from '@/test/support/eventually';
import { answerOf, startServer } from '@/test/support/server';

async function signInToAsk(url: string) {
  const { token } = await signInAnonymously(url);
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  return (prompt: unknown = 'A bridge', signal?: AbortSignal) =>
    answerOf(
      fetch(`${url}/backdrops`, {
        method: 'POST',
        headers,
        body: JSON.stringify({ prompt }),
        signal,
      }),
    );
}

async function serve(generator, limits = {}) {
  return signInToAsk((await startServer({ generator, limits })).url);
}

describe('with a Stable Diffusion server', () => {
  async function serveFrom(answer?, accessTo = (url: string) => ({ url }), limits = {}) {
    const { url, requests } = closedAfterTest(await startTxt2ImgServer(answer));
    return { requests, ask: await serve(createStableDiffusion(accessTo(url)), limits) };
  }

  const download = async ({ imageUrl }) => Buffer.from(await (await fetch(imageUrl)).arrayBuffer());

  test('the picture comes back as a JPEG of the stage’s shape', async () => {
    const { ask } = await serveFrom();

    const image = await download(await ask());

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 896,
      height: 448,
    });
  });

  test('the prompt is not left in the picture', async () => {
    const { ask } = await serveFrom();

    expect((await download(await ask('a secret garden'))).includes('secret')).toBe(false);
  });

  test('a prompt full of the generator’s syntax arrives as plain words', async () => {
    const { ask, requests } = await serveFrom();

    await ask('Act #2 (night) <by the well> MONKEY AND TIGER');

    expect(requests).toMatchObject([
      { path: '/sdapi/v1/txt2img', body: { prompt: 'Act 2 night by the well MONKEY and TIGER' } },
    ]);
  });

  test.each([
    ['no', (url) => ({ url }), undefined],
    ['Basic', (url) => ({ url: url.replace('//', '//lamp:hide@') }), `Basic ${btoa('lamp:hide')}`],
    ['Bearer', (url) => ({ url, token: 'key' }), 'Bearer key'],
  ])('the generator gets %s credentials when so set', async (_, accessTo, authorization) => {
    const { ask, requests } = await serveFrom(undefined, accessTo);

    await ask();

    expect(requests[0].headers.authorization).toBe(authorization);
  });

  test.each([
    ['hangs up', (response) => response.destroy()],
    ['refuses', (response) => response.writeHead(500).end('{"error":"CUDA out of memory"}')],
    ['gives no image', (response) => response.end('{"images":[]}')],
    ['gives what is not an image', (response) => response.end('{"images":["aGVsbG8="]}')],
    ['does not answer in JSON', (response) => response.end('<html>')],
  ])('a generator that %s ends in an error of our own', async (_, answer) => {
    const { ask } = await serveFrom(answer);

    expect(await ask()).toEqual({ status: 502, error: 'generator_failed' });
  });

  test('a generator that is too slow ends in an error at the deadline', async () => {
    const { ask } = await serveFrom(() => {}, undefined, { backdropDeadlineMs: 200 });

    expect(await ask()).toEqual({ status: 504, error: 'generator_timeout' });
  });
});

test('a prompt keeps every word and none of the marks', () => {
  const word = fc.constantFrom('moon', '皮影', 'Café', '🐯', '42');
  const mark = fc.constantFrom(...'#()[]<>|:\n\\（）：');
  const staysText = fc.property(fc.array(fc.tuple(word, mark)), (pairs) => {
    expect(plainPrompt(pairs.flat().join(''))).toBe(pairs.map(([text]) => text).join(' '));
  });
  fc.assert(staysText, { seed: 1 });
});

test('a backdrop needs a token', async () => {
  const { url } = await startServer({ generator: quickGenerator });

  expect((await fetch(`${url}/backdrops`, { method: 'POST' })).status).toBe(401);
});

test.each([
  ['blank', ' ', 'bad_request'],
  ['too long', '山'.repeat(1_201), 'prompt_too_long'],
])('a prompt that is %s is refused', async (_, prompt, error) => {
  const ask = await serve(quickGenerator);

  expect(await ask(prompt)).toEqual({ status: 400, error });
});

describe('the daily quota', () => {
  test('stops a token that has used its share', async () => {
    const ask = await serve(quickGenerator, { backdropsAToken: 1 });
    await ask();

    expect(await ask()).toEqual({ status: 429, error: 'quota_used' });
  });

  test('stops a new token when everyone’s share is used', async () => {
    const { url } = await startServer({ generator: quickGenerator, limits: { backdropsInAll: 1 } });
    const [first, second] = await Promise.all([signInToAsk(url), signInToAsk(url)]);
    await first();

    expect(await second()).toEqual({ status: 429, error: 'server_quota_used' });
  });

  test('starts afresh the next day', async () => {
    let nowMs = Date.now();
    const { url } = await startServer({
      generator: quickGenerator,
      now: () => nowMs,
      limits: { backdropsAToken: 1 },
    });
    const ask = await signInToAsk(url);
    await ask();

    nowMs += 24 * 60 * 60_000;

    expect((await ask()).status).toBe(200);
  });

  test('does not count a backdrop that failed', async () => {
    const generator = jest.fn(quickGenerator).mockRejectedValueOnce(new Error('Out of memory'));
    const ask = await serve(generator, { backdropsAToken: 1 });
    await ask();

    expect((await ask()).status).toBe(200);
  });
});

describe('the queue', () => {
  /** One request is being painted and one waits, which fills the queue. */
  async function fillQueue() {
    const generator = jest.fn(quickGenerator).mockImplementationOnce(silentGenerator);
    const { url, pool } = await startServer({ generator, limits: { backdropsWaiting: 1 } });
    const ask = await signInToAsk(url);
    const counted = (count: number) =>
      eventually(async () => {
        expect(
          (await pool.query("SELECT count FROM backdrop_counts WHERE owner = 'all'")).rows,
        ).toEqual([{ count }]);
      });
    const [painting, waiting] = [new AbortController(), new AbortController()];
    ask('painting', painting.signal).catch(() => {});
    await counted(1);
    const waitingAnswer = ask('waiting', waiting.signal).catch(() => {});
    await counted(2);
    return { ask, generator, painting, waiting, waitingAnswer, counted };
  }

  test('refuses a request at once when it is full', async () => {
    const { ask, painting, waitingAnswer } = await fillQueue();

    expect(await ask()).toEqual({ status: 503, error: 'generator_busy' });
    painting.abort();
    await waitingAnswer;
  });

  test('never paints a request that was cancelled while it waited', async () => {
    const { ask, generator, painting, waiting, counted } = await fillQueue();

    waiting.abort();
    await counted(1);
    painting.abort();
    await ask('next');

    expect(generator.mock.calls.map(([prompt]) => prompt)).toEqual(['painting', 'next']);
  });
});
