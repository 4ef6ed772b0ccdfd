import { z } from 'zod';
import { MAX_ASSET_BYTES, MAX_MEMBERS, MAX_ROOM_ASSET_BYTES, MEGABYTE } from './limits';

/** Every refusal that the server gives, by socket or HTTP, with the words to show for it. */
export const ERROR_MESSAGES = {
  bad_request: 'The server could not understand that. Check for an update to the app.',
  unauthorized: 'Sign-in unavailable, retry',
  unavailable: 'The server is not available just now. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  not_found: 'That is not on the server, or not any more.',
  server_error: 'Something went wrong on the server. Try again.',

  bad_code: 'No room has that code. Check it with the host.',
  room_full: `That room is full. It holds ${MAX_MEMBERS} people.`,
  removed: 'The host has removed you from that room.',
  role_taken: 'Someone else has just taken that role.',
  not_host: 'Only the host can do that.',
  not_in_room: 'You are no longer in that room.',
  too_few_members: 'A show needs two people. Send someone the code.',
  script_too_large: 'This script is too long to share. Shorten it or split it in two.',
  server_full: 'The server is full just now. Try again in a few minutes.',

  not_sender: 'Someone else in the room has already shared that puppet or backdrop.',
  asset_too_large: `A puppet or backdrop can be at most ${MAX_ASSET_BYTES / MEGABYTE} MB.`,
  room_assets_full: `This room has no space for more art. It holds ${MAX_ROOM_ASSET_BYTES / MEGABYTE} MB.`,

  prompt_too_long: 'The description is too long. Shorten the premise or the scene prompt.',
  no_generator: 'This server is not set up to paint backdrops.',
  quota_used: 'You have used all of today’s backdrops. Try again tomorrow.',
  server_quota_used: 'The server has painted all it can for today. Try again tomorrow.',
  generator_busy: 'Many backdrops are being painted just now. Try again in a minute.',
  generator_failed: 'The backdrop could not be painted. Try again.',
  generator_timeout: 'The backdrop took too long. Try again.',
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export const refusalSchema = z.object({
  error: z.enum(Object.keys(ERROR_MESSAGES) as ErrorCode[]),
});
export type Refusal = z.infer<typeof refusalSchema>;
