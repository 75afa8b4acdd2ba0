import { hash, verify } from "@node-rs/argon2";
import { generateToken } from "./random-codes.ts";

/** Uses the library's defaults: argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

const unknownUserHash = hashPassword(generateToken());

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal which emails exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await unknownUserHash), password);
}
