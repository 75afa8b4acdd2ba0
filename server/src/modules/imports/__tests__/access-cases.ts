import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { getBody } from "../../../../test/client.ts";
import { createAsset } from "../../../../test/factories.ts";
import { importFile, postImport } from "../../../../test/imports.ts";

export const accessCases = {
  "POST /assets/import": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      const clientId = randomUUID();
      await importFile(owner, "Name,Tag\nDrill,T-1", { clientId });

      const { rowResults } = await importFile(outsider, "Name,Tag\nSaw,T-1", { clientId });

      expect(rowResults).toMatchObject([{ name: "Saw", status: "created" }]);
    },
  },
  "POST /assets/import/layout": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createAsset(owner, { name: "Drill", tagCode: "T-1" });

      const layout = await getBody(
        postImport(outsider, "Name,Tag\nSaw,T-1", {}, "/assets/import/layout"),
      );

      expect(JSON.stringify(layout)).not.toContain("Drill");
    },
  },
};
