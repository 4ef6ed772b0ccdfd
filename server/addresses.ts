import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';
import type { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refused } from './refusal';

/** Says whose allowance a request counts against. */
export type AddressReader = (request: IncomingMessage) => string;

export function createAddressReader(trustedProxies: string[]): AddressReader {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return (request) => {
    const text = proxyAddr(request, isTrusted);
    if (!ipaddr.isValid(text)) return 'unknown';
    const address = ipaddr.process(text);
    // One IPv6 subscriber has a whole /64 to choose from: the first eight bytes.
    return address.toByteArray().slice(0, 8).join('.');
  };
}

export async function spendAllowance(allowances: RateLimiterMemory, owner: string): Promise<void> {
  await allowances.consume(owner).catch(() => {
    throw new Refused('rate_limited');
  });
}
