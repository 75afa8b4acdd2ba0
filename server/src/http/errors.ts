/** An expected failure. It is answered as `{ code, message, details? }` with `status`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: object,
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  constructor(field: string, problem: string) {
    super(400, "validation_failed", `${field} ${problem}`, { field });
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message: string) {
    super(401, "unauthorized", message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, "forbidden", message);
  }
}

export class NotFoundError extends ApiError {
  constructor(entity: string, identifier: string) {
    super(404, "not_found", `${entity} ${identifier} not found`, { entity });
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, "rate_limited", `too many attempts, retry after ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}
