import { LRUCache } from "lru-cache";
import { subtle, type webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { UnauthorizedError } from "../../http/errors.ts";

const ACCESS_TOKEN_LIFETIME = "15m";

export interface SessionReference {
  orgId: string;
  sessionId: string;
}

type Claims = SessionReference & { exp: number };

// A phone sends the same token for 15 minutes, so its signature is checked once.
const verifiedClaims = new LRUCache<string, Claims>({ max: 10_000 });

// Given raw bytes, jose would import the key again on every request.
const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, [
      "sign",
      "verify",
    ]);
  keysBySecret.set(secret, key);
  return key;
}

export async function signAccessToken(
  secret: string,
  { orgId, sessionId }: SessionReference,
): Promise<string> {
  return new SignJWT({ orgId, sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(await getSigningKey(secret));
}

async function verifySignature(secret: string, accessToken: string): Promise<Claims | undefined> {
  const key = await getSigningKey(secret);
  const result = await jwtVerify<Claims>(accessToken, key, { algorithms: ["HS256"] }).catch(
    () => undefined,
  );
  return result?.payload;
}

export async function verifyAccessToken(
  secret: string,
  accessToken: string,
): Promise<SessionReference> {
  const cacheKey = `${secret} ${accessToken}`;
  const claims = verifiedClaims.get(cacheKey) ?? (await verifySignature(secret, accessToken));
  if (!claims || claims.exp * 1000 <= Date.now())
    throw new UnauthorizedError("access token is invalid or expired");

  verifiedClaims.set(cacheKey, claims);
  return claims;
}
