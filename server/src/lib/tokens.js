import { hash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Tokens hold 256 random bits, so an unsalted SHA-256 digest is safe to store. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}
