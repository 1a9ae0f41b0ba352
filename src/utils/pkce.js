/* global crypto -- index.js installs it with react-native-get-random-values. */
import { sha256 } from '@noble/hashes/sha2';
import { base64urlnopad } from '@scure/base';

const VERIFIER_BYTE_COUNT = 32;

/** The S256 method of RFC 7636. */
export const getCodeChallenge = codeVerifier =>
  base64urlnopad.encode(sha256(codeVerifier));

export const createCodeVerifier = () =>
  base64urlnopad.encode(
    crypto.getRandomValues(new Uint8Array(VERIFIER_BYTE_COUNT)),
  );
