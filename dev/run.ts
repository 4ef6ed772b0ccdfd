import { concurrently } from 'concurrently';
import { lanNetworkSync } from 'lan-network';

const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const networkAddress = lanNetworkSync().address;
const serverForPhone = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${networkAddress}:${PORT}`;
const serverForPreview = `http://localhost:${PORT}`;

console.log(`Preview  http://localhost:${PREVIEW_PORT}
Metro    http://${networkAddress}:${METRO_PORT}  (open it from the phone's development build)
Server   ${serverForPreview}  (the phone uses ${serverForPhone})
Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx --tsconfig dev/node/tsconfig.json dev/server/main.ts',
      env: { PORT },
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...EXPO_SETTINGS, EXPO_PUBLIC_SERVER_URL: serverForPhone },
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { ...EXPO_SETTINGS, EXPO_PUBLIC_SERVER_URL: serverForPreview },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// Whichever one failed has already said why.
result.catch(() => (process.exitCode = 1));
