import { MAX_IMPORT_ROW_COUNT } from "../../../domain/limits.ts";
import { ApiError } from "../../../http/errors.ts";

export class NotATableError extends ApiError {
  constructor(reason: string) {
    super(422, "not_a_table", `file is not a CSV or .xlsx table: ${reason}`);
  }
}

export class RowLimitError extends ApiError {
  constructor() {
    super(413, "too_many_rows", `file row count exceeds maximum ${MAX_IMPORT_ROW_COUNT}`);
  }
}
