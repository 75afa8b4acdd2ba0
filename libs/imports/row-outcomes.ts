import type { ImportResult, RowResult } from "./types";

export type RowOutcome = "error" | "warning" | "valid" | "overLimit";

export function getRowOutcome({ error, warning }: RowResult): RowOutcome {
  if (error) return error.code === "asset_limit_reached" ? "overLimit" : "error";
  return warning ? "warning" : "valid";
}

/** Returns the rows with the first outcome, then those with the next. */
export function selectRows({ rowResults }: ImportResult, ...outcomes: RowOutcome[]): RowResult[] {
  return outcomes.flatMap((outcome) => rowResults.filter((row) => getRowOutcome(row) === outcome));
}
