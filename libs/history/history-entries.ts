import type { Member, HistoryFilter, Transaction } from "@/libs/api/types";
import type { DateFormatter } from "@/libs/dates/date-formatter";
import { formatShortName } from "@/libs/member-names";
import type { QueuedAction } from "@/libs/sync/queued-action";

type RequiredFields = Pick<Transaction, "clientId" | "assetId" | "type" | "actorId" | "at">;

/** A history row: a stored transaction, or an action that is still in the queue. */
export type HistoryEntry = RequiredFields & Partial<Transaction> & { isPending?: boolean };

function matchesFilter(
  entry: HistoryEntry,
  { asset, member, job, type, from, to }: HistoryFilter,
  formatter: DateFormatter,
): boolean {
  const date = formatter.getDate(entry.at);
  return (
    (!asset || entry.assetId === asset) &&
    (!member || entry.actorId === member || entry.toMemberId === member) &&
    (!job || entry.jobNumber?.toLowerCase() === job.toLowerCase()) &&
    (!type || entry.type === type) &&
    (!from || date >= from) &&
    (!to || date <= to)
  );
}

/** Puts the pending actions that match `filter` before `transactions`, newest first. */
export function mergePendingEntries(
  transactions: Transaction[],
  pendingActions: QueuedAction[],
  filter: HistoryFilter,
  formatter: DateFormatter,
): HistoryEntry[] {
  const storedClientIds = new Set(transactions.map(({ clientId }) => clientId));
  const pendingEntries = pendingActions
    .map(({ request, actorId }): HistoryEntry => ({ ...request, actorId, isPending: true }))
    .filter(
      (entry) => !storedClientIds.has(entry.clientId) && matchesFilter(entry, filter, formatter),
    );
  return [...pendingEntries.reverse(), ...transactions];
}

/** Returns, for example, "Dana O. handed to Priya N." */
export function describeEntry(entry: HistoryEntry, membersById: Map<string, Member>): string {
  const { type, actorId, fromMemberId, toMemberId, conflict } = entry;
  const getName = (memberId: string | null | undefined): string =>
    formatShortName(membersById.get(memberId ?? ""));
  const describeOther = (preposition: string, memberId: string | null | undefined): string =>
    memberId && memberId !== actorId ? ` ${preposition} ${getName(memberId)}` : "";
  const actor = getName(actorId);

  switch (type) {
    case "check_out":
      return `${actor} ${conflict ? "tried to check out" : "checked out"}${describeOther("to", toMemberId)}`;
    case "check_in":
      return `${actor} ${conflict ? "tried to check in" : "checked in"}${describeOther("for", fromMemberId)}`;
    case "handoff":
      return `${actor} ${conflict ? "tried to hand" : "handed"}${describeOther("from", fromMemberId)} to ${getName(toMemberId)}`;
    case "damage":
      return `${actor} reported damage`;
    case "repair_done":
      return `${actor} marked repaired`;
  }
}
