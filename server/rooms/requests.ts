import type { z } from 'zod';
import { roundPose, sentPoseSchema } from '@/protocol/pose';
import { REQUEST_SCHEMAS, type Answer, type RequestName } from '@/protocol/rooms';
import { Refused } from '../refusal';
import { connectionsIn, type House, type Messenger, type Place } from './house';
import { changeScene, claimRole, startShow, type Room } from './room';
import { admitPose, type Connection } from './seat';

type Bodies = { [Name in RequestName]: z.output<(typeof REQUEST_SCHEMAS)[Name]> };
type Handlers = {
  [Name in RequestName]: (
    house: House,
    from: Connection,
    body: Bodies[Name],
  ) => Answer<Name> | void;
};

/** A connection that has been replaced, or has not joined yet, has no say in any room. */
function placeHeldBy(house: House, connection: Connection): Place | undefined {
  const place = house.placeOf(connection);
  return place?.seat.connection === connection ? place : undefined;
}

function asMember(house: House, connection: Connection): Place {
  const place = placeHeldBy(house, connection);
  if (!place) throw new Refused('not_in_room');
  return place;
}

function asHost(house: House, connection: Connection): Room {
  const { room, seat } = asMember(house, connection);
  if (seat !== room.host) throw new Refused('not_host');
  return room;
}

const HANDLERS: Handlers = {
  'room:create': (house, from, { nickname, scriptSnapshot }) => ({
    code: house.open(from, nickname ?? '', scriptSnapshot).code,
  }),
  'room:join': (house, from, { nickname, code }) => ({
    scriptSnapshot: house.admit(from, nickname ?? '', code).script,
  }),
  'room:claimRole'(house, from, { roleId, puppetId = null }) {
    const { room, seat } = asMember(house, from);
    claimRole(room, seat, roleId, puppetId);
    house.announce(room);
  },
  'room:ready'(house, from, { ready }) {
    const { room, seat } = asMember(house, from);
    seat.isReady = ready;
    house.announce(room);
  },
  'room:start'(house, from) {
    const room = asHost(house, from);
    startShow(room);
    house.announce(room);
  },
  'room:scene'(house, from, { sceneId, isCurtainDown }) {
    const room = asHost(house, from);
    changeScene(room, sceneId, isCurtainDown);
    house.announce(room);
  },
  'room:remove': (house, from, { memberId }) => house.expel(asHost(house, from), memberId),
  'room:leave': (house, from) => house.leave(from),
};

/** Checks a request and carries it out. It throws what `toRefusal` turns into the ack. */
export function answerRequest<Name extends RequestName>(
  house: House,
  from: Connection,
  name: Name,
  body: unknown,
): object {
  const checked = REQUEST_SCHEMAS[name].parse(body ?? {}) as Bodies[Name];
  return HANDLERS[name](house, from, checked) ?? {};
}

/** Passes a pose to the rest of the room under its sender's own role, or drops it. */
export function relayPose(
  house: House,
  messenger: Messenger,
  from: Connection,
  body: unknown,
): void {
  const place = placeHeldBy(house, from);
  const roleId = place?.seat.roleId;
  if (!roleId || !admitPose(place.seat, from.heardAtMs)) return;
  const { data: pose } = sentPoseSchema.safeParse(body);
  if (!pose) return;
  const others = connectionsIn(place.room).filter((connection) => connection !== from);
  messenger.send(others, 'pose', { memberId: from.memberId, roleId, ...roundPose(pose) });
}
