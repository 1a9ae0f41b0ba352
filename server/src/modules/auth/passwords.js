import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Computes one hash even without a `passwordHash`, so that timing reveals no account. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}

/** Keyboards encode an accented letter as either one code point or two. */
function normalizePassword(password) {
  return password.normalize('NFKC');
}
