import { defineRoute } from "../../http/route.ts";
import { resolveKioskActor } from "../kiosks/actor.ts";
import { transactionBodySchema, transactionResultSchema } from "./schemas.ts";
import { recordAction } from "./service.ts";

export const transactionRoutes = [
  defineRoute({
    method: "post",
    path: "/transactions",
    summary: "Check out, check in, hand off or report damage",
    access: ["admin", "member", "kiosk"],
    body: transactionBodySchema,
    status: 201,
    response: transactionResultSchema,
    async handle({ auth, body }, dependencies) {
      const viaKiosk = auth.role === "kiosk";
      const actor = viaKiosk
        ? await resolveKioskActor(dependencies, auth, body)
        : { id: auth.memberId, role: auth.role };
      return recordAction(dependencies, { orgId: auth.orgId, actor, viaKiosk }, body);
    },
  }),
];
