import { applyTransaction } from "@domain/transactions";
import { createActionDraft, type ActionFields } from "@/libs/actions/action-drafts";
import { DateFormatter } from "@/libs/dates/date-formatter";
import { getDueAt } from "@/libs/reservations/due-dates";
import type { ActionDraft } from "@/libs/sync/queued-action";
import type { Visit, VisitEntry } from "./visit";

/** With an unchecked PIN, every upcoming reservation counts as another member's. */
export function getEntryDueAt(
  { member, dueDate, timeZone }: Visit,
  entry: VisitEntry,
): string | null {
  const formatter = new DateFormatter(timeZone, entry.scannedAt);
  return getDueAt({ dueDate, memberId: member?.id ?? "" }, entry.reservations, formatter);
}

function listCustodyActions(visit: Visit, entry: VisitEntry): ActionFields[] {
  if (entry.intent === "none") return [];
  // Return and Take both start with a check-in, so an unanswered question records that much.
  if (entry.intent !== "take") return [{ type: "check_in" }];

  const checkOut: ActionFields = {
    type: "check_out",
    toMemberId: visit.member?.id,
    jobNumber: visit.jobNumber,
    dueAt: getEntryDueAt(visit, entry),
  };
  return entry.asset?.status === "checked_out" ? [{ type: "check_in" }, checkOut] : [checkOut];
}

function createEntryDrafts(visit: Visit, entry: VisitEntry): ActionDraft[] {
  if (!entry.asset) return [];
  const actions = listCustodyActions(visit, entry);
  if (entry.damageDescription) actions.unshift({ type: "damage", notes: entry.damageDescription });

  const drafts: ActionDraft[] = [];
  let { asset } = entry;
  for (const fields of actions) {
    const draft = createActionDraft(asset, visit.member?.id ?? null, fields);
    const request = { ...draft.request, at: entry.scannedAt };
    drafts.push({ ...draft, request });
    // The next action expects the `custodyId` that this one sets.
    asset = applyTransaction(asset, request);
  }
  return drafts;
}

/** Returns the actions that `visit` records if it ends now, in the order of the scans. */
export function createVisitDrafts(visit: Visit): ActionDraft[] {
  return [...visit.entries].reverse().flatMap((entry) => createEntryDrafts(visit, entry));
}
