import { createHash, randomBytes, randomInt } from "node:crypto";

// Omits 0, 1, I, L and O, which are easy to misread on a label.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Returns a random code that a person can read and type. Each character carries 4.95 bits. */
export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** Returns `groupCount` groups of four characters, such as "7K4M-2QXP". */
export function generateGroupedCode(groupCount: number): string {
  return Array.from({ length: groupCount }, () => generateCode(4)).join("-");
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Random tokens are stored only as this hash. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Hashes a typed code, ignoring letter case, spaces and hyphens. */
export function hashCode(code: string): string {
  return hashToken(code.toUpperCase().replace(/[\s-]/g, ""));
}
