import { sampleSnapshot } from '@/dev/samples/sampleSnapshot';
import { MEGABYTE } from '@/protocol/limits';
import { createInProcessRooms } from '@/test/fakes/inProcessRooms';
import { createListener } from './server';

export const script = sampleSnapshot();
export const [hero, rival] = script.roles;
export const refusal = (code: string) => expect.objectContaining({ code });

/** A lobby of two on the in-process server, which has space for two rooms and 45 MB of art. */
export async function openRuledRoom() {
  const rooms = createInProcessRooms({ rooms: 2, artBytes: 45 * MEGABYTE });

  async function connect(phone = rooms.addPhone()) {
    const socket = await phone.connect();
    const { heard, listeners } = createListener();
    socket.listen(listeners);
    return { ...socket, phone, heard, ask: (name, body = {}) => socket.request(name, body) };
  }

  const host = await connect();
  const { code } = await host.ask('room:create', { scriptSnapshot: script });

  async function join(phone?) {
    const member = await connect(phone);
    await member.ask('room:join', { code, nickname: 'Ming' });
    return member;
  }

  const seenByHost = ({ memberId }) =>
    host.heard.state.members.find((member) => member.memberId === memberId);
  return { rooms, code, host, guest: await join(), connect, join, seenByHost };
}
