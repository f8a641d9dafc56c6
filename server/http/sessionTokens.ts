import { subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { TOKEN_LIFETIME_SEC } from '../limits';

const ALGORITHM = 'HS256';

export interface SessionTokens {
  issueToken(accountId: string): Promise<string>;
  /** Resolves to the account id, or null when `token` is malformed, altered or expired. */
  verifyToken(token: string): Promise<string | null>;
}

export async function createSessionTokens(
  secret: string,
  getNowMs: () => number,
): Promise<SessionTokens> {
  // Given raw bytes, jose would import the key again for every request.
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    issueToken: (accountId) =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(accountId)
        .setExpirationTime(new Date(getNowMs() + TOKEN_LIFETIME_SEC * 1000))
        .sign(key),

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['exp'],
          currentDate: new Date(getNowMs()),
        });
        return payload.sub ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
