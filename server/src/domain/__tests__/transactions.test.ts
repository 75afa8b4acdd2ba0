import { expect, it } from "vitest";
import { applyTransaction } from "../transactions.ts";
import { availableAsset, checkedOutAsset, EARLIER, LATER, NOW } from "./asset-states.ts";

const transaction = { clientId: "custody-2", at: LATER };
const location = { lastLat: 1, lastLng: 2, lastLocAt: NOW };

it("keeps the holder when damage is reported", () => {
  expect(applyTransaction(checkedOutAsset, { ...transaction, type: "damage" })).toMatchObject({
    status: "damaged",
    holderId: "holder",
    custodyId: "custody-1",
  });
});

it("leaves a damaged asset damaged on check-in", () => {
  const asset = { ...checkedOutAsset, status: "damaged" };

  expect(applyTransaction(asset, { ...transaction, type: "check_in" })).toMatchObject({
    status: "damaged",
    holderId: null,
  });
});

it("leaves an asset in repair when more damage is reported", () => {
  const asset = { ...availableAsset, status: "in_repair" };

  expect(applyTransaction(asset, { ...transaction, type: "damage" }).status).toBe("in_repair");
});

it("keeps the location when a transaction has no coordinates", () => {
  expect(
    applyTransaction({ ...checkedOutAsset, ...location }, { ...transaction, type: "check_in" }),
  ).toMatchObject(location);
});

it("keeps the location when a transaction has older coordinates", () => {
  const olderTransaction = { ...transaction, type: "damage", at: EARLIER, lat: 5, lng: 6 };

  expect(applyTransaction({ ...checkedOutAsset, ...location }, olderTransaction)).toMatchObject(
    location,
  );
});
