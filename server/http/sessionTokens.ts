import { errors, jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';

import { TOKEN_LIFETIME_SEC } from '../limits';

const ALGORITHM = 'HS256';
const CLAIMS_CACHE_SIZE = 10_000;

interface SessionClaims {
  sub: string;
  exp: number;
}

export interface SessionTokens {
  issueToken(accountId: string): Promise<string>;
  /** Resolves to the account id, or null when `token` is malformed, altered or expired. */
  verifyToken(token: string): Promise<string | null>;
}

export function createSessionTokens(secret: string, getNowMs: () => number): SessionTokens {
  const key = Buffer.from(secret);
  // A device polls with one token for an hour, and each WebCrypto check costs a thread switch.
  const claimsByToken = new LruMap<SessionClaims>(CLAIMS_CACHE_SIZE);

  async function verifyAndCacheClaims(token: string): Promise<SessionClaims | null> {
    try {
      const { payload } = await jwtVerify<SessionClaims>(token, key, {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(getNowMs()),
      });
      claimsByToken.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    issueToken: (accountId) =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(accountId)
        .setExpirationTime(new Date(getNowMs() + TOKEN_LIFETIME_SEC * 1000))
        .sign(key),

    async verifyToken(token) {
      const claims = claimsByToken.get(token) ?? (await verifyAndCacheClaims(token));
      return claims && getNowMs() < claims.exp * 1000 ? claims.sub : null;
    },
  };
}
