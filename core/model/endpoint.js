import { z } from 'zod';

import { DEFAULT_UDP_PORT } from './limits.js';

/** First octets from 224 on are multicast, reserved or broadcast. */
const MAX_UNICAST_OCTET = 223;
const TYPED_ENDPOINT_PATTERN = /^(\d{1,3}(?:\.\d{1,3}){3})(?::(\d{1,5}))?$/;

function isUnicastAddress(address) {
  const firstOctet = parseInt(address, 10);
  return firstOctet >= 1 && firstOctet <= MAX_UNICAST_OCTET;
}

export const endpointSchema = z.object({
  address: z.ipv4().refine(isUnicastAddress),
  port: z.number().int().min(1).max(65_535),
});

export const isSameEndpoint = (first, second) => first.address === second.address && first.port === second.port;

export const formatEndpoint = ({ address, port }) => `${address}:${port}`;

export function getDistinctEndpoints(endpoints) {
  const entries = endpoints.map(({ address, port }) => [formatEndpoint({ address, port }), { address, port }]);
  return [...new Map(entries).values()];
}

/**
 * Parses an address as people type it: with spaces, leading zeros, or the commas of a decimal keypad.
 * Returns null for anything but a unicast IPv4 address with an optional port.
 */
export function parseTypedEndpoint(text) {
  const match = TYPED_ENDPOINT_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, '').replace(/,/g, '.'));
  if (!match) return null;
  const address = match[1].split('.').map(Number).join('.');
  return endpointSchema.safeParse({ address, port: Number(match[2] ?? DEFAULT_UDP_PORT) }).data ?? null;
}
