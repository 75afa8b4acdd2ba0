import { expect } from "vitest";
import { getBody } from "../../../../test/client.ts";
import { createCheckedOutAsset, fetchHistory, PASSWORD } from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { purgeDeletedOrganisations } from "../purge.ts";

export const accessCases = {
  "GET /time-zones": { roles: "public" },
  "PATCH /organisation": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await getBody(
        outsider.patch("/organisation", { id: owner.organisation.id, name: "Southside" }),
      );

      expect((await owner.get("/me")).body.organisation.name).toBe(owner.organisation.name);
    },
  },
  "POST /organisation/delete": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createCheckedOutAsset(owner);

      await getBody(outsider.post("/organisation/delete", { password: PASSWORD }));
      await purgeDeletedOrganisations(testServer.dependencies);

      expect(await fetchHistory(owner)).toHaveLength(1);
    },
  },
};
