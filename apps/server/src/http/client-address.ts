import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the address that rate limits count by. An IPv6 client owns a whole /64 network. */
export function getClientAddress({ ip }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()
    : address.toString();
}
