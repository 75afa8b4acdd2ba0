import type { ActionType } from "@domain/transactions";
import { describeCompletedAction } from "@/libs/actions/action-messages";
import type { Visit, VisitEntry } from "./visit";

/** Returns one line per kind of action in `visit`, such as "2 assets checked out". */
export function summarizeVisit({ entries }: Visit): string[] {
  function describeEntries(type: ActionType, isIncluded: (entry: VisitEntry) => boolean): string[] {
    const assets = entries.filter(isIncluded).flatMap(({ asset }) => asset ?? []);
    return assets.length > 0 ? [describeCompletedAction(type, assets)] : [];
  }

  return [
    ...describeEntries("check_out", ({ intent }) => intent === "take"),
    ...describeEntries("check_in", ({ intent }) => intent === "return" || intent === "undecided"),
    ...describeEntries("damage", ({ damageDescription }) => damageDescription !== null),
  ];
}
