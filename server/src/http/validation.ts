import type { z } from "zod";
import { ValidationError } from "./errors.ts";

function describeInput(input: unknown): string {
  return typeof input === "string" || Array.isArray(input)
    ? `length ${input.length}`
    : `value ${String(input)}`;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case "too_big":
      return `${describeInput(issue.input)} exceeds maximum ${issue.maximum}`;
    case "too_small":
      return `${describeInput(issue.input)} is below minimum ${issue.minimum}`;
    case "invalid_type":
      return issue.input === undefined ? "is required" : `must be of type ${issue.expected}`;
    case "invalid_format":
      return `must be a valid ${issue.format}`;
    case "invalid_value":
      return `must be one of ${issue.values.join(", ")}`;
    default:
      return "is invalid";
  }
}

/** Throws a `ValidationError` whose message is the first invalid field's name, then the issue's message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new ValidationError(issue?.path.join(".") || inputName, issue?.message ?? "is invalid");
}
