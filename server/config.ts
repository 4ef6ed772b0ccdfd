import proxyAddr from '@fastify/proxy-addr';
import { z } from 'zod';
import { MEGABYTE } from '@/protocol/limits';
import type { StableDiffusionAccess } from './backdrops/stableDiffusion';
import { DEFAULT_LIMITS, type ServerLimits } from './limits';

export interface ServerConfig {
  databaseUrl: string;
  port: number;
  stableDiffusion: StableDiffusionAccess | null;
  trustedProxies: string[];
  limits: ServerLimits;
}

function areAddressRanges(ranges: string[]): boolean {
  try {
    proxyAddr.compile(ranges);
    return true;
  } catch {
    return false;
  }
}

const count = z.coerce.number('must be a whole number above 0').int().positive();

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set, to an address such as postgres://user:password@localhost/lamphide')
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(3000),
  STABLE_DIFFUSION_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .optional(),
  STABLE_DIFFUSION_TOKEN: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(areAddressRanges, 'must list addresses or ranges, such as loopback,10.0.0.0/8')
    .default([]),
  MAX_ROOMS: count.default(DEFAULT_LIMITS.rooms),
  MAX_ART_MB: count.default(DEFAULT_LIMITS.artBytes / MEGABYTE),
  BACKDROPS_A_TOKEN: count.default(DEFAULT_LIMITS.backdropsAToken),
  BACKDROPS_IN_ALL: count.default(DEFAULT_LIMITS.backdropsInAll),
});

/** Throws an error that names each missing or bad setting. An empty one counts as not set. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'),
    );
  }
  const generatorUrl = settings.STABLE_DIFFUSION_URL;
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    stableDiffusion: generatorUrl
      ? { url: generatorUrl, token: settings.STABLE_DIFFUSION_TOKEN }
      : null,
    trustedProxies: settings.TRUST_PROXY,
    limits: {
      ...DEFAULT_LIMITS,
      rooms: settings.MAX_ROOMS,
      artBytes: settings.MAX_ART_MB * MEGABYTE,
      backdropsAToken: settings.BACKDROPS_A_TOKEN,
      backdropsInAll: settings.BACKDROPS_IN_ALL,
    },
  };
}
