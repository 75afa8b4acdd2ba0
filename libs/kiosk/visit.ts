import { listAllowedActions } from "@domain/action-rules";
import type { CalendarDate } from "@domain/calendar-dates";
import { applyTransaction, type ActionType } from "@domain/transactions";
import type { Asset, Reservation, Schemas } from "@/libs/api/types";

export type KioskMember = Schemas["KioskMember"];

/** One code, and its asset as the kiosk knew it at `scannedAt`. */
export interface KioskScan {
  /** The asset's own `tagCode` when the code is registered. It identifies the entry in a visit. */
  tagCode: string;
  asset: Asset | undefined;
  currentReservation: Reservation | undefined;
  /** Current and upcoming. */
  reservations: Reservation[];
  scannedAt: string;
}

/** "undecided" asks Return or Take. "none" leaves the asset's custody as it is. */
export type Intent = "take" | "return" | "undecided" | "none";

export interface VisitEntry extends KioskScan {
  intent: Intent;
  damageDescription: string | null;
}

/** One member's use of the kiosk, from the PIN to Done or the inactivity timeout. */
export interface Visit {
  /** Null when the PIN could not be checked. */
  member: KioskMember | null;
  timeZone: string;
  jobNumber: string;
  dueDate: CalendarDate | null;
  /** The latest first. */
  entries: VisitEntry[];
}

function listActions(
  { asset, currentReservation: reservation }: KioskScan,
  member: KioskMember | null,
): ActionType[] {
  // An unchecked PIN may be the reserver's. If it is not, the server stores a conflict.
  const id = member?.id ?? reservation?.memberId ?? "";
  return asset ? listAllowedActions({ asset, actor: { id, role: "member" }, reservation }) : [];
}

/** Returns what a scan means before the member has answered any question. */
export function inferIntent(scan: KioskScan, member: KioskMember | null): Intent {
  const actions = listActions(scan, member);
  if (actions.includes("check_out")) return "take";
  if (!scan.asset || !actions.includes("check_in")) return "none";
  if (scan.asset.holderId === member?.id) return "return";

  const asset = applyTransaction(scan.asset, {
    type: "check_in",
    clientId: "",
    at: scan.scannedAt,
  });
  return listActions({ ...scan, asset }, member).includes("check_out") ? "undecided" : "return";
}

export function findEntry({ entries }: Visit, tagCode: string): VisitEntry | undefined {
  return entries.find((entry) => entry.tagCode === tagCode);
}

/** True when the asset is going out or coming back in this visit. */
export function isCustodyChanging({ entries }: Visit, tagCode: string): boolean {
  return entries.some((entry) => entry.tagCode === tagCode && entry.intent !== "none");
}

export function removeEntry(visit: Visit, tagCode: string): Visit {
  return { ...visit, entries: visit.entries.filter((entry) => entry.tagCode !== tagCode) };
}

/** A damaged asset cannot go out, so its entry can only return it. */
function restrictIntent(entry: VisitEntry, member: KioskMember | null): Intent {
  if (entry.damageDescription === null || entry.intent === "none") return entry.intent;
  return listActions(entry, member).includes("check_in") ? "return" : "none";
}

function upsertEntry(visit: Visit, entry: VisitEntry): Visit {
  const { entries } = removeEntry(visit, entry.tagCode);
  const intent = restrictIntent(entry, visit.member);
  return { ...visit, entries: [{ ...entry, intent }, ...entries] };
}

export function addScan(visit: Visit, scan: KioskScan): Visit {
  if (isCustodyChanging(visit, scan.tagCode)) return visit;
  return upsertEntry(visit, {
    ...scan,
    intent: inferIntent(scan, visit.member),
    damageDescription: findEntry(visit, scan.tagCode)?.damageDescription ?? null,
  });
}

/** The holder of an asset that was not scanned in this visit keeps it. */
export function addDamage(visit: Visit, scan: KioskScan, damageDescription: string): Visit {
  const existingEntry = findEntry(visit, scan.tagCode);
  return upsertEntry(visit, { ...scan, intent: "none", ...existingEntry, damageDescription });
}

export function setIntent(visit: Visit, tagCode: string, intent: Intent): Visit {
  const entries = visit.entries.map((entry) =>
    entry.tagCode === tagCode ? { ...entry, intent } : entry,
  );
  return { ...visit, entries };
}
