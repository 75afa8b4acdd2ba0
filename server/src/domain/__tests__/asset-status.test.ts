import { expect, it } from "vitest";
import { getEffectiveStatus } from "../asset-status.ts";
import { availableAsset, checkedOutAsset, EARLIER, LATER, NOW } from "./asset-states.ts";

const reservation = { memberId: "member", startAt: EARLIER, endAt: LATER, status: "active" };

it.each([
  [
    "overdue",
    "a checked-out asset past its due date",
    { ...checkedOutAsset, dueAt: EARLIER },
    undefined,
  ],
  ["checked_out", "a checked-out asset inside a reservation", checkedOutAsset, reservation],
  ["reserved_hold", "an available asset inside a reservation", availableAsset, reservation],
  [
    "damaged",
    "a damaged asset past its due date",
    { ...checkedOutAsset, status: "damaged", dueAt: EARLIER },
    undefined,
  ],
])("derives %s for %s", (expected, _name, asset, currentReservation) => {
  expect(getEffectiveStatus(asset, currentReservation, NOW)).toBe(expected);
});
