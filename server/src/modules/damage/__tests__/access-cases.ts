import { expect } from "vitest";
import { createOpenReport, fetchReports } from "../../../../test/damage-factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";
import { putPhoto } from "../../../../test/photo-factories.ts";

export const accessCases = {
  "GET /damage": {
    roles: ["admin", "member"],
    async checkIsolation(owner, outsider) {
      const { assetId } = await createOpenReport(owner);

      expect(await fetchReports(outsider, { asset: assetId })).toEqual([]);
    },
  },
  "PATCH /damage/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createOpenReport, (client, report) =>
      client.patch(`/damage/${report.id}`, { status: "resolved" }),
    ),
  },
  "PUT /damage/:id/photos/:index": {
    roles: ["admin", "member"],
    checkIsolation: expectNotFound(createOpenReport, (client, report) =>
      putPhoto(client, `/damage/${report.id}/photos/0`),
    ),
  },
};
