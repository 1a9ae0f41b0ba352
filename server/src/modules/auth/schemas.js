import { Type } from '@sinclair/typebox';
import { defineBody, referenceSchema } from '../../lib/schemas.js';
import { User } from '../users/schemas.js';

export const CodeChallenge = Type.String({
  pattern: '^[A-Za-z0-9_-]{43}$',
  description: 'The base64url SHA-256 digest of codeVerifier (PKCE S256)',
});

export const CreateSessionBody = defineBody({
  code: Type.String(),
  codeVerifier: Type.String(),
});

export const Session = Type.Object(
  { token: Type.String(), user: referenceSchema(User) },
  { $id: 'Session' },
);
