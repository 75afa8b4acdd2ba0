import type { ApiClient } from "@/libs/api/api-client";
import { ApiError } from "@/libs/api/errors";
import type { Schemas, TransactionRequest } from "@/libs/api/types";

export function postTransaction(
  api: ApiClient,
  body: Omit<TransactionRequest, "sentAt">,
): Promise<Schemas["TransactionResult"]> {
  return api.post("/transactions", {
    body,
    config: {
      headers: { "Content-Type": "application/json" },
      // This runs for every attempt, including the repeat after a token refresh.
      transformRequest: () => JSON.stringify({ ...body, sentAt: new Date().toISOString() }),
    },
  });
}

/** False for every failure after which the same request may still succeed. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}
