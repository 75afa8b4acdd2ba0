import { subtle, type webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { UnauthorizedError } from "../../http/errors.ts";

const ACCESS_TOKEN_LIFETIME = "15m";

export interface SessionReference {
  orgId: string;
  sessionId: string;
}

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

export async function verifyAccessToken(
  secret: string,
  accessToken: string,
): Promise<SessionReference> {
  const key = await getSigningKey(secret);
  try {
    const { payload } = await jwtVerify<SessionReference>(accessToken, key, {
      algorithms: ["HS256"],
    });
    return { orgId: payload.orgId, sessionId: payload.sessionId };
  } catch {
    throw new UnauthorizedError("access token is invalid or expired");
  }
}
