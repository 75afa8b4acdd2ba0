import { z } from "zod";
import type { DateFormatter } from "@/libs/dates/date-formatter";
import { toTimeRange } from "./selection";

const valuesSchema = z.object({
  assetIds: z.array(z.string()).min(1, "Choose at least one asset."),
  memberId: z.string(),
  dates: z.object({ from: z.string(), to: z.string() }).nullable(),
  times: z.object({ start: z.string(), end: z.string() }).nullable(),
});

export type ReservationFormValues = z.output<typeof valuesSchema>;

export function createReservationSchema(formatter: DateFormatter): typeof valuesSchema {
  return valuesSchema.superRefine(({ dates, times }, context) => {
    const addIssue = (message: string): void =>
      context.addIssue({ code: "custom", path: [dates && times ? "times" : "dates"], message });
    if (!dates) return addIssue("Choose at least one day.");

    const { startAt, endAt } = toTimeRange(dates, times, formatter);
    if (endAt <= formatter.now) addIssue("That time has already passed.");
    else if (endAt <= startAt) addIssue("The end must be after the start.");
  });
}
