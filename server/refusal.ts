import type { FastifyError, FastifyReply } from 'fastify';
import { ZodError } from 'zod';
import type { ErrorCode, Refusal } from '@/protocol/errors';

export class Refused extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

const BAD_REQUEST = 400;
const STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  not_in_room: 403,
  not_sender: 403,
  not_found: 404,
  asset_too_large: 413,
  room_assets_full: 413,
  rate_limited: 429,
  quota_used: 429,
  server_quota_used: 429,
  server_error: 500,
  generator_failed: 502,
  unavailable: 503,
  server_full: 503,
  no_generator: 503,
  generator_busy: 503,
  generator_timeout: 504,
};

/** Logs only where a fault happened, as its message could quote what a user sent. */
function logFault({ name, message, stack = '' }: Error): void {
  console.error(name + stack.slice(stack.indexOf(message) + message.length));
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refused) return { error: error.code };
  const { statusCode = 500 } = error as FastifyError;
  if (error instanceof ZodError || statusCode < 500) return { error: 'bad_request' };
  logFault(error as Error);
  return { error: 'server_error' };
}

export function replyWithRefusal(reply: FastifyReply, error: unknown): void {
  const refusal = toRefusal(error);
  reply.code(STATUSES[refusal.error] ?? BAD_REQUEST).send(refusal);
}
