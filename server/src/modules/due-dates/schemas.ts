import { z } from "zod";
import { idSchema, timestampSchema } from "../../http/schemas.ts";

export const dueDateBodySchema = z.object({
  dueAt: timestampSchema.nullable().describe("Null removes the due date."),
  expectedCustodyId: idSchema
    .nullish()
    .describe("When given, the change is refused if the asset has another custodyId."),
});
export type DueDateBody = z.output<typeof dueDateBodySchema>;
