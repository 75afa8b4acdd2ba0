import { expect } from "vitest";
import { createCheckedOutAsset } from "../../../../test/factories.ts";

async function requestAfterCheckOut(owner, outsider, path) {
  await createCheckedOutAsset(owner, owner, { jobNumber: "J-118", at: "2026-05-03T12:00:00Z" });
  return outsider.get(`${path}?from=2026-05-01&to=2026-05-10`).expect(200);
}

export const accessCases = {
  "GET /summary": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      expect((await requestAfterCheckOut(owner, outsider, "/summary")).body).toMatchObject({
        categories: [],
        jobs: [],
      });
    },
  },
  "GET /summary/assets": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      expect((await requestAfterCheckOut(owner, outsider, "/summary/assets")).body.items).toEqual(
        [],
      );
    },
  },
  "GET /summary/jobs/export": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      expect(
        (await requestAfterCheckOut(owner, outsider, "/summary/jobs/export")).text,
      ).not.toContain("J-118");
    },
  },
};
