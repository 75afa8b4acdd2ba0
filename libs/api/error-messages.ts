import { formatCount } from "@/libs/text";
import { ApiError, NetworkError } from "./errors";

/** The user's words for API error codes. */
export type ErrorMessages = Record<string, string | ((details: ApiError["details"]) => string)>;

const COMMON_MESSAGES: ErrorMessages = {
  asset_limit_reached: ({ limit }) =>
    `Your plan holds ${formatCount(Number(limit), "asset")} and is full.`,
  email_taken: "There is already an account with this email.",
  forbidden: "You are not allowed to do that. Ask an admin.",
  internal_error: "The server had a problem. Try again in a moment.",
  invalid_credentials: "That email and password do not match.",
  member_inactive: "That member has been deactivated.",
  member_limit_reached: ({ limit }) =>
    `The plan allows ${formatCount(Number(limit), "active member")} and is full.`,
  not_found: "That no longer exists.",
  payload_too_large: "That is too large to send.",
  range_too_long: ({ limit }) => `Choose a range of up to ${formatCount(Number(limit), "day")}.`,
  rate_limited: ({ retryAfterSeconds }) =>
    `Too many tries. Wait ${formatCount(Math.ceil(Number(retryAfterSeconds) / 60), "minute")} and try again.`,
  unauthorized: "You have been signed out. Sign in again.",
  validation_failed: "Something you entered was not accepted. Check it and try again.",
};

const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Try again.";

/** `messages` holds a feature's own codes, and overrides the common ones. */
export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (error instanceof NetworkError)
    return "This needs a connection. Check your signal and try again.";
  if (!(error instanceof ApiError)) return UNKNOWN_ERROR_MESSAGE;

  const message = messages[error.code] ?? COMMON_MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
  return typeof message === "string" ? message : message(error.details);
}
