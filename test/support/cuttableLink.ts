import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/**
 * A TCP relay to a test server, standing in for one phone's network. While it is cut it forwards
 * nothing, not even that a side has hung up, so neither end is told.
 */
export async function startCuttableLink(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  const lost = new Set<Socket>();
  let heldBack: (() => void)[] | null = null;

  function forward(from: Socket, to: Socket) {
    const pass = (deliver: () => void) => {
      const unlessLost = () => lost.has(from) || deliver();
      if (heldBack) heldBack.push(unlessLost);
      else unlessLost();
    };
    sockets.add(from);
    from.on('data', (bytes) => pass(() => to.write(bytes)));
    from.on('close', () => pass(() => to.end()));
    from.on('error', () => from.destroy());
  }

  const relay = createServer({ noDelay: true }, (phone) => {
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    forward(phone, server);
    forward(server, phone);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function restore() {
    const deliveries = heldBack ?? [];
    heldBack = null;
    deliveries.forEach((deliver) => deliver());
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,

    cut() {
      heldBack ??= [];
    },

    /** As after a tunnel: all that was held back arrives at once. */
    restore,

    /** As after a move from Wi-Fi to mobile data: the old connections stay half open for ever. */
    restoreOnNewNetwork() {
      sockets.forEach((socket) => lost.add(socket));
      restore();
    },

    close() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
