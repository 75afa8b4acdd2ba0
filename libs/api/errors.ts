import type { Schemas } from "./types";

/** The server answered with an error. */
export class ApiError extends Error {
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: Schemas["Error"],
  ) {
    super(body.message);
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

/** No answer came from the server, so it may or may not have applied the request. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isPlanLimitError(error: unknown): boolean {
  return hasErrorCode(error, "asset_limit_reached", "member_limit_reached");
}
