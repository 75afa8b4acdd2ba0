import { MAX_INVITE_BATCH_SIZE } from "@domain/invites";
import { z } from "zod";
import { emailSchema } from "@/libs/forms/field-schemas";

const MAX_QUOTED_LENGTH = 60;

/** Reads a typed list, a spreadsheet column or a mail app's `Name <email>` entries. Repeats are dropped. */
export function parseEmailList(text: string): string[] {
  const emails = text
    .toLowerCase()
    .split(/[,;\n]/)
    .flatMap((entry) => /^[^<@]*<([^<>]+)>\s*$/.exec(entry)?.[1] ?? entry.split(/\s/))
    .filter(Boolean);
  return [...new Set(emails)];
}

function findListProblem(emails: string[]): string | undefined {
  if (emails.length === 0) return "Enter at least one email";
  if (emails.length > MAX_INVITE_BATCH_SIZE)
    return `You can invite up to ${MAX_INVITE_BATCH_SIZE} people at a time`;
  const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
  return invalidEmail && `“${invalidEmail.slice(0, MAX_QUOTED_LENGTH)}” is not an email`;
}

export const emailListSchema = z.string().superRefine((text, context) => {
  const problem = findListProblem(parseEmailList(text));
  if (problem) context.addIssue(problem);
});
