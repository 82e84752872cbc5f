import { createHash, createHmac } from 'node:crypto';

export function computeHmac(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}

/** A token has 256 random bits, so its hash needs neither a key nor a salt. */
export function hashSessionToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
