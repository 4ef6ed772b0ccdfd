import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import { MAX_SNAPSHOT_BYTES, PING_INTERVAL_MS } from '@/protocol/limits';
import { REQUEST_SCHEMAS, type RequestName } from '@/protocol/rooms';
import type { AddressReader } from '../addresses';
import type { Identify } from '../auth/identify';
import type { ServerLimits } from '../limits';
import { toRefusal } from '../refusal';
import { createGuessLimit } from './guessLimit';
import type { House, Messenger } from './house';
import { answerRequest, relayPose } from './requests';
import type { Connection } from './seat';

const REVIEW_INTERVAL_MS = 200;
/** How long a stopping server gives its last words to leave. */
const FAREWELL_MS = 100;

interface RoomOptions {
  io: Server;
  house: House;
  identify: Identify;
  addressOf: AddressReader;
  now: () => number;
  limits: ServerLimits;
}

export function createSocketServer(app: FastifyInstance): Server {
  return new Server(app.server, {
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    // A larger message closes the socket with no answer, so this lies well past what we refuse.
    maxHttpBufferSize: 2 * MAX_SNAPSHOT_BYTES,
  });
}

export function messengerOf(io: Server): Messenger {
  return {
    send(to, event, ...payload) {
      // To Socket.IO, an empty list means everyone.
      if (to.length > 0) io.to(to.map(({ id }) => id)).emit(event, ...payload);
    },
    hangUp: ({ id }) => io.in(id).disconnectSockets(true),
  };
}

/** Writes take half of the CPU. Joining those of one turn lets a server that is behind catch up. */
function writeTogether(link: Duplex): void {
  link.cork();
  setImmediate(() => link.uncork());
}

/** Answers a socket's requests in the order they came, whatever their arguments are. */
function onEachRequest(
  socket: Socket,
  answer: (name: RequestName, body: unknown) => Promise<object>,
): void {
  let lastTurn: Promise<unknown> = Promise.resolve();
  for (const name of Object.keys(REQUEST_SCHEMAS) as RequestName[]) {
    socket.on(name, (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      lastTurn = lastTurn
        .then(() => answer(name, args[0]))
        .catch(toRefusal)
        .then(acknowledge);
    });
  }
}

/** Carries the room rules over Socket.IO, for as long as the app runs. */
export async function roomSockets(
  app: FastifyInstance,
  { io, house, identify, addressOf, now, limits }: RoomOptions,
): Promise<void> {
  const messenger = messengerOf(io);
  const limitGuesses = createGuessLimit(limits);

  io.use(async (socket, next) => {
    try {
      socket.data = await identify(socket.handshake.auth.token);
      next();
    } catch (error) {
      next(new Error(toRefusal(error).error));
    }
  });

  io.on('connection', (socket) => {
    const from: Connection = { ...socket.data, id: socket.id, heardAtMs: now(), isOpen: true };
    const address = addressOf(socket.request);
    // Any packet is a sign of life, the answer to a ping included.
    socket.conn.on('packet', () => (from.heardAtMs = now()));
    socket.conn.on('flush', () => writeTogether(socket.request.socket));
    socket.on('disconnect', () => (from.isOpen = false));
    socket.on('pose', (body) => relayPose(house, messenger, from, body));

    onEachRequest(socket, async (name, body) => {
      const answer = (): object => answerRequest(house, from, name, body);
      const isGuess =
        name === 'room:join' &&
        REQUEST_SCHEMAS[name].parse(body).code !== house.placeOf(from)?.room.code;
      return isGuess ? limitGuesses(from.memberId, address, answer) : answer();
    });
  });

  const links = new Set<Duplex>();
  app.server.on('upgrade', (_request, link) => {
    links.add(link.once('close', () => links.delete(link)));
  });

  const reviewing = setInterval(house.review, REVIEW_INTERVAL_MS);
  app.addHook('preClose', async () => {
    clearInterval(reviewing);
    house.close();
    await sleep(FAREWELL_MS);
    io.engine.close();
    // A phone that has vanished never answers a polite close, and would hold the server up.
    links.forEach((link) => link.destroy());
  });
}
