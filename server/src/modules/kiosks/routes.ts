import { defineRoute } from "../../http/route.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { loginBodySchema } from "../auth/schemas.ts";
import { sessionSchema } from "../sessions/schemas.ts";
import { identifyMember } from "./actor.ts";
import { identifyBodySchema, kioskBodySchema, kioskMemberSchema, kioskSchema } from "./schemas.ts";
import { createKiosk, exitKiosk, listKiosks, revokeKiosk } from "./service.ts";

export const kioskRoutes = [
  defineRoute({
    method: "post",
    path: "/kiosks",
    summary: "Create a kiosk and its session",
    access: ["admin"],
    body: kioskBodySchema,
    status: 201,
    response: sessionSchema,
    handle: ({ auth, body }, dependencies) => createKiosk(dependencies, auth.orgId, body.name),
  }),
  defineRoute({
    method: "get",
    path: "/kiosks",
    summary: "List the kiosks",
    access: ["admin"],
    response: createListSchema(kioskSchema),
    handle: async ({ auth }, { db }) => ({ items: await listKiosks(db, auth.orgId), cursor: null }),
  }),
  defineRoute({
    method: "delete",
    path: "/kiosks/:id",
    summary: "Revoke a kiosk",
    access: ["admin"],
    params: idParamsSchema,
    handle: ({ auth, params }, dependencies) => revokeKiosk(dependencies, auth.orgId, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/kiosk/identify",
    summary: "Get the member who has a PIN",
    access: ["kiosk"],
    body: identifyBodySchema,
    response: kioskMemberSchema,
    handle: ({ auth, body }, dependencies) => identifyMember(dependencies, auth, body.kioskPin),
  }),
  defineRoute({
    method: "post",
    path: "/kiosk/exit",
    summary: "Revoke the calling kiosk and sign in as an admin of its organisation",
    access: ["kiosk"],
    body: loginBodySchema,
    response: sessionSchema,
    handle: ({ auth, body, request }, dependencies) =>
      exitKiosk(dependencies, auth, body, request.ip),
  }),
];
