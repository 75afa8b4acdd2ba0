import { defineRoute } from "../../http/route.ts";
import { sessionSchema } from "../sessions/schemas.ts";
import { inviteBodySchema, issuedInviteSchema, joinBodySchema } from "./schemas.ts";
import { acceptInvite, createInvite } from "./service.ts";

export const inviteRoutes = [
  defineRoute({
    method: "post",
    path: "/invites",
    summary: "Invite a person by email",
    access: ["admin"],
    body: inviteBodySchema,
    status: 201,
    response: issuedInviteSchema,
    handle: ({ auth, body }, dependencies) => createInvite(dependencies, auth.orgId, body),
  }),
  defineRoute({
    method: "post",
    path: "/auth/join",
    summary: "Create an account from an invite code",
    access: "public",
    body: joinBodySchema,
    status: 201,
    response: sessionSchema,
    handle: ({ body }, dependencies) => acceptInvite(dependencies, body),
  }),
];
