import { defineRoute } from "../../http/route.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { sessionSchema } from "../sessions/schemas.ts";
import { acceptInvite } from "./acceptance.ts";
import {
  inviteBatchBodySchema,
  inviteBatchSchema,
  inviteBodySchema,
  inviteSchema,
  issuedInviteSchema,
  joinBodySchema,
} from "./schemas.ts";
import {
  createInvite,
  createInviteBatch,
  listInvites,
  resendInvite,
  revokeInvite,
} from "./service.ts";

export const inviteRoutes = [
  defineRoute({
    method: "get",
    path: "/invites",
    summary: "List the invites that have not been accepted",
    access: ["admin"],
    response: createListSchema(inviteSchema),
    handle: async ({ auth }, { db }) => ({
      items: await listInvites(db, auth.orgId),
      cursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/invites",
    summary: "Invite a person by email",
    access: ["admin"],
    body: inviteBodySchema,
    status: 201,
    response: issuedInviteSchema,
    handle: ({ auth, body }, dependencies) => createInvite(dependencies, auth, body),
  }),
  defineRoute({
    method: "post",
    path: "/invites/batch",
    summary: "Invite several people by email",
    access: ["admin"],
    body: inviteBatchBodySchema,
    status: 201,
    response: inviteBatchSchema,
    handle: ({ auth, body }, dependencies) => createInviteBatch(dependencies, auth, body),
  }),
  defineRoute({
    method: "post",
    path: "/invites/:id/resend",
    summary: "Email a new code, which replaces the invite's previous one",
    access: ["admin"],
    params: idParamsSchema,
    response: issuedInviteSchema,
    handle: ({ auth, params }, dependencies) => resendInvite(dependencies, auth, params.id),
  }),
  defineRoute({
    method: "delete",
    path: "/invites/:id",
    summary: "Revoke an invite",
    access: ["admin"],
    params: idParamsSchema,
    handle: ({ auth, params }, dependencies) => revokeInvite(dependencies, auth.orgId, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/auth/join",
    summary: "Create an account from an invite code",
    access: "public",
    body: joinBodySchema,
    status: 201,
    response: sessionSchema,
    handle: ({ body, request }, dependencies) => acceptInvite(dependencies, body, request.ip),
  }),
];
