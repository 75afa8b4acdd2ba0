import { expect } from "vitest";
import { createAsset } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";
import {
  createReservation,
  fetchReservations,
  postCancellation,
  postReservation,
} from "../../../../test/reservation-factories.ts";

async function reserveNewAsset(admin) {
  return createReservation(admin, await createAsset(admin));
}

export const accessCases = {
  "GET /reservations": {
    roles: ["admin", "member", "kiosk"],
    async checkIsolation(owner, outsider) {
      await reserveNewAsset(owner);

      expect(await fetchReservations(outsider)).toEqual([]);
    },
  },
  "POST /reservations": {
    roles: ["admin", "member"],
    checkIsolation: expectNotFound(createAsset, postReservation),
  },
  "POST /reservations/cancel": {
    roles: ["admin", "member"],
    checkIsolation: expectNotFound(reserveNewAsset, postCancellation),
  },
};
