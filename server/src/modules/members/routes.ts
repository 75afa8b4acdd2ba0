import { defineRoute } from "../../http/route.ts";
import { createSyncPageSchema, idParamsSchema, sinceQuerySchema } from "../../http/schemas.ts";
import { generateFreePin } from "./pins.ts";
import { listMembers } from "./queries.ts";
import {
  generatedPinSchema,
  memberBodySchema,
  memberChangesSchema,
  memberSchema,
} from "./schemas.ts";
import { createMember, updateMember } from "./service.ts";

export const memberRoutes = [
  defineRoute({
    method: "get",
    path: "/members",
    summary: "List the members changed since a cursor",
    access: ["admin", "member", "kiosk"],
    query: sinceQuerySchema,
    response: createSyncPageSchema(memberSchema),
    handle: ({ auth, query }, { db }) => listMembers(db, auth, query.since),
  }),
  defineRoute({
    method: "post",
    path: "/members",
    summary: "Add a member who has no email",
    access: ["admin"],
    body: memberBodySchema,
    status: 201,
    response: memberSchema,
    handle: ({ auth, body }, dependencies) => createMember(dependencies, auth.orgId, body),
  }),
  defineRoute({
    method: "get",
    path: "/members/suggested-pin",
    summary: "Get a random PIN that no member has",
    access: ["admin"],
    response: generatedPinSchema,
    handle: async ({ auth }, { db, config }) => ({
      kioskPin: await generateFreePin(db, config, auth.orgId),
    }),
  }),
  defineRoute({
    method: "patch",
    path: "/members/:id",
    summary: "Change a member's name, role, PIN or active status",
    access: ["admin"],
    params: idParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handle: ({ auth, params, body }, dependencies) =>
      updateMember(dependencies, { orgId: auth.orgId, memberId: params.id }, body),
  }),
];
