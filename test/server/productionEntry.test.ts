import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createThrowawayDatabase } from '@/dev/server/databases';
import { closedAfterTest } from '@/test/support/cleanUp';
import { startCuttableLink } from '@/test/support/cuttableLink';
import { eventually } from '@/test/support/eventually';
import { answerOf, connectMember, openRoom } from '@/test/support/server';

let database;
beforeAll(async () => (database = await createThrowawayDatabase()));
afterAll(() => database.drop());

function launch(settings: object) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      PORT: '0',
      STABLE_DIFFUSION_URL: '',
      ...settings,
    },
  });
  const run = {
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    close: () => child.kill(),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return closedAfterTest(run);
}

async function launchAndListen() {
  const run = launch({});
  const port = await eventually(() => run.output.match(/port (\d+)/)![1]);
  return { run, url: `http://127.0.0.1:${port}` };
}

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/lamphide'],
  ['PORT', 'eighty'],
  ['STABLE_DIFFUSION_URL', 'localhost:7860'],
  ['TRUST_PROXY', 'yes'],
])('%s=%j stops the server with a message that names it', async (name, value) => {
  const run = launch({ [name]: value });

  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(new RegExp(`^${name} must`));
});

test('with no generator set, a backdrop is refused clearly', async () => {
  const { url } = await launchAndListen();
  const { token } = await connectMember(url);

  const request = fetch(`${url}/backdrops`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ prompt: 'A bridge' }),
  });

  expect(await answerOf(request)).toEqual({ status: 503, error: 'no_generator' });
});

test('on SIGTERM every room is told that it has ended', async () => {
  const { run, url } = await launchAndListen();
  const { guest } = await openRoom(url);

  run.close();

  await eventually(() => expect(guest.heard.ended?.reason).toBe('server_stopped'));
});

test('a phone that has vanished does not keep the server from stopping', async () => {
  const { run, url } = await launchAndListen();
  const link = closedAfterTest(await startCuttableLink(url));
  await openRoom(link.url);
  link.cut();

  run.close();

  expect(await run.exitCode).toBe(0);
}, 25_000);

test('a room leaves no line in the log', async () => {
  const { run, url } = await launchAndListen();
  const startUpLines = run.output;

  const { host } = await openRoom(url);
  await host.ask('room:leave');
  run.close();
  await run.exitCode;

  expect(run.output).toBe(startUpLines);
});
