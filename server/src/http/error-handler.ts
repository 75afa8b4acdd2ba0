import type { ErrorRequestHandler, RequestHandler } from "express";
import { MAX_JSON_BODY_BYTES } from "../domain/limits.ts";
import { ApiError, NotFoundError, RateLimitError, ValidationError } from "./errors.ts";

/** Returns undefined for an unexpected error. Express marks its own client errors with a 4xx `status`. */
function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return undefined;

  const { status = 500, type } = error as { status?: number; type?: string };
  if (type === "entity.too.large") {
    return new ApiError(
      413,
      "payload_too_large",
      `body size exceeds maximum ${MAX_JSON_BODY_BYTES / 1024} KB`,
    );
  }
  if (type === "entity.parse.failed")
    return new ValidationError("body", "is not a valid JSON object");
  return status >= 400 && status < 500
    ? new ApiError(status, "bad_request", error.message)
    : undefined;
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new NotFoundError("route", `${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const apiError = toApiError(error);
  if (!apiError) request.log.error({ error }, "request failed");

  // Closing the connection tells the client that a streamed response is incomplete.
  if (response.headersSent) {
    response.destroy();
    return;
  }

  if (apiError instanceof RateLimitError)
    response.set("Retry-After", String(apiError.retryAfterSeconds));
  const { status, code, message, details } =
    apiError ?? new ApiError(500, "internal_error", "internal server error");
  response.status(status).type("json").json({ code, message, details });
};
