import { signInAnonymously } from '@/api/auth';
import { connectSocket } from '@/dev/server/bareClient';
import { TOKEN_LIFETIME_MS } from '@/server/auth/tokens';
import { answerOf, connectMember, startServer } from '@/test/support/server';

const signIn = (url: string, headers = {}) =>
  answerOf(fetch(`${url}/auth/anonymous`, { method: 'POST', headers }));
const from = (address: string) => ({ 'X-Forwarded-For': address });

test.each([
  {},
  { 'Content-Type': 'application/json' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
])('an empty body with the headers %j signs in', async (headers) => {
  const { url } = await startServer();

  expect(await signIn(url, headers)).toEqual({
    status: 200,
    token: expect.any(String),
    memberId: expect.any(String),
  });
});

test('the database holds a token only as its hash', async () => {
  const { url, pool } = await startServer();
  const { token, memberId } = await signInAnonymously(url);

  const stored = JSON.stringify((await pool.query('SELECT * FROM tokens')).rows);

  expect(stored).toContain(memberId);
  expect(stored).not.toContain(token);
});

test.each([undefined, 42, 'made-up'])(
  'a handshake with the token %p is unauthorized',
  async (token) => {
    const { url } = await startServer();

    await expect(connectSocket(url, token)).rejects.toThrow('unauthorized');
  },
);

test('a token stops working after 30 days', async () => {
  let nowMs = Date.now();
  const { url } = await startServer({ now: () => nowMs });
  const credentials = await signInAnonymously(url);

  nowMs += TOKEN_LIFETIME_MS;

  await expect(connectMember(url, credentials)).rejects.toThrow('unauthorized');
});

test('a forged forwarding header does not dodge the sign-in limit', async () => {
  const { url } = await startServer({ limits: { signInsAnHour: 1 } });
  await signIn(url, from('203.0.113.1'));

  expect(await signIn(url, from('203.0.113.2'))).toEqual({ status: 429, error: 'rate_limited' });
});

test.each([
  ['203.0.113.1', '203.0.113.2', 200],
  ['203.0.113.1', '203.0.113.1', 429],
  ['2001:db8::1', '2001:db8::2', 429],
])(
  'behind a trusted proxy, a sign-in from %s and one too many from %s gives %d',
  async (first, second, status) => {
    const { url } = await startServer({
      trustedProxies: ['loopback'],
      limits: { signInsAnHour: 1 },
    });
    await signIn(url, from(first));

    expect(await signIn(url, from(second))).toMatchObject({ status });
  },
);
