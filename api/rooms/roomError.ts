import { ERROR_MESSAGES, refusalSchema } from '@/protocol/errors';

const MESSAGES = {
  ...ERROR_MESSAGES,
  unreachable: 'The server cannot be reached. Check your connection, then try again.',
};

/** A request to the room server that was refused or never answered. Its message is fit to show. */
export class RoomError extends Error {
  constructor(readonly code: keyof typeof MESSAGES) {
    super(MESSAGES[code]);
  }
}

/** Anything but a refusal of our server's, such as a proxy's page, means that it was not reached. */
export function roomErrorFrom(answer: unknown): RoomError {
  return new RoomError(refusalSchema.safeParse(answer).data?.error ?? 'unreachable');
}
