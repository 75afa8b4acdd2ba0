import { expect } from "vitest";
import { getBody } from "../../../../test/client.ts";
import { createKiosk, PASSWORD } from "../../../../test/factories.ts";
import { expectNotFound } from "../../../../test/isolation.ts";
import { ADMIN_PIN, postPin } from "../../../../test/kiosk-factories.ts";

export const accessCases = {
  "POST /kiosks": {
    roles: ["admin"],
    async checkIsolation(_owner, outsider) {
      const session = await getBody(outsider.post("/kiosks", { name: "Tool crib" }));

      expect(session.organisation.id).toBe(outsider.organisation.id);
    },
  },
  "GET /kiosks": {
    roles: ["admin"],
    async checkIsolation(owner, outsider) {
      await createKiosk(owner);

      expect((await getBody(outsider.get("/kiosks"))).items).toEqual([]);
    },
  },
  "DELETE /kiosks/:id": {
    roles: ["admin"],
    checkIsolation: expectNotFound(createKiosk, (client, { kiosk }) =>
      client.delete(`/kiosks/${kiosk.id}`),
    ),
  },
  "POST /kiosk/identify": {
    roles: ["kiosk"],
    async checkIsolation(owner, outsider) {
      await getBody(owner.patch(`/members/${owner.member.id}`, { kioskPin: ADMIN_PIN }));

      const response = await postPin(await createKiosk(outsider), ADMIN_PIN);

      expect(response.body.code).toBe("invalid_pin");
    },
  },
  "POST /kiosk/exit": {
    roles: ["kiosk"],
    async checkIsolation(owner, outsider) {
      const kiosk = await createKiosk(owner);

      const response = await kiosk.post("/kiosk/exit", {
        email: outsider.member.email,
        password: PASSWORD,
      });

      expect(response.body.code).toBe("admin_required");
    },
  },
};
