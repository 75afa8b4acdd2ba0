import { expect } from "vitest";
import { expectNotFound } from "../../../../test/isolation.ts";
import { createConflict, patchConflict } from "./factories.ts";

export const accessCases = {
  "GET /conflicts": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createConflict(owner);

      expect((await outsider.get("/conflicts")).body).toMatchObject({ items: [], totalCount: 0 });
    },
  },
  "PATCH /conflicts/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createConflict, (client, conflict) =>
      patchConflict(client, conflict, { status: "dismissed" }),
    ),
  },
};
